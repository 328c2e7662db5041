import { IconAvatar, ListRow } from '@/shared/components';
import { getExerciseIcon } from '@/shared/utils/exercise';

import { useExerciseSummary } from '../hooks/useExerciseSummary';

/** A ListRow with the icon, title and summary of `exercise`. */
export function ExerciseRow({ exercise, tone, ...rowProps }) {
  const summary = useExerciseSummary(exercise);
  return (
    <ListRow
      leading={<IconAvatar icon={getExerciseIcon(exercise)} tone={tone} />}
      title={exercise.title}
      subtitle={summary}
      {...rowProps}
    />
  );
}
