import Ban from 'lucide-react-native/icons/ban';

import { AppText, Card, Column, Notice, StatRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { getCurrentCounts } from '../utils/taskProgress';
import { describeDeadline } from '../utils/taskTexts';
import { TaskProgressBar } from './TaskProgressBar';

export function TaskHeading({ batch, now }) {
  const translator = useTranslation();
  const { t, formatDayAndTime } = translator;
  const { title, teamName, deadline, withdrawnAt } = batch;
  return (
    <>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="secondary">
          {joinDetails(teamName, !withdrawnAt && describeDeadline(deadline, now, translator))}
        </AppText>
      </Column>
      {withdrawnAt && (
        <Notice
          icon={Ban}
          title={t('compliance.withdraw.notice', { time: formatDayAndTime(withdrawnAt, now) })}
          message={t('compliance.withdraw.noticeHint')}
        />
      )}
    </>
  );
}

export function TaskStats({ batch, now }) {
  const { t, formatNumber } = useTranslation();
  const counts = getCurrentCounts(batch, now);
  const isWithdrawn = batch.withdrawnAt !== null;

  const doneStat = {
    label: t('compliance.groups.done'),
    value: counts.done,
    suffix: `/${counts.total}`,
    color: counts.done > 0 && !isWithdrawn ? colors.statusGreen : undefined,
  };
  const remainderStat =
    counts.overdue > 0
      ? { label: t('compliance.groups.overdue'), value: counts.overdue, color: colors.statusRed }
      : { label: t(`compliance.groups.${isWithdrawn ? 'notDone' : 'open'}`), value: counts.open };
  const effortStat = {
    label: t('compliance.averageEffort'),
    value: batch.averageEffort === null ? '–' : formatNumber(batch.averageEffort),
  };

  return (
    <Card>
      <StatRow stats={[doneStat, remainderStat, effortStat]} />
      <TaskProgressBar counts={counts} isWithdrawn={isWithdrawn} />
    </Card>
  );
}
