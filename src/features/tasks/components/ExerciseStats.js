import { Card, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** Whole minutes as "12 min", less than a minute as "45 s", anything else as "1:30 min". */
function getDurationStat(durationSec, t) {
  const minutes = Math.floor(durationSec / 60);
  const seconds = durationSec % 60;
  if (minutes === 0) {
    return { value: seconds, suffix: ` ${t('tasks.stats.secondsUnit')}` };
  }
  const value = seconds === 0 ? minutes : `${minutes}:${String(seconds).padStart(2, '0')}`;
  return { value, suffix: ` ${t('tasks.stats.minutesUnit')}` };
}

const MAX_STAT_COUNT = 3;

/** The dose in big numbers; nothing for a task without one. */
export function ExerciseStats({ exercise: { sets, reps, durationSec, steps } }) {
  const { t } = useTranslation();
  if (!sets && !reps && !durationSec) {
    return null;
  }
  const stats = [
    sets && { label: t('tasks.stats.sets', { count: sets }), value: sets },
    reps && { label: t('tasks.stats.reps', { count: reps }), value: reps },
    durationSec && { label: t('tasks.stats.duration'), ...getDurationStat(durationSec, t) },
    steps.length && { label: t('tasks.stats.steps', { count: steps.length }), value: steps.length },
  ];
  return (
    <Card>
      <StatRow stats={stats.filter(Boolean).slice(0, MAX_STAT_COUNT)} />
    </Card>
  );
}
