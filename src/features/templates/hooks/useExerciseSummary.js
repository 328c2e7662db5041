import { useTranslation } from '@/shared/i18n';
import { joinDetails } from '@/shared/utils/text';

/** Returns "4 steps · 12 min · video", without the parts that `exercise` lacks. */
export function useExerciseSummary(exercise) {
  const { t, formatDose } = useTranslation();
  return joinDetails(
    exercise.steps.length > 0 && t('templates.stepCount', { count: exercise.steps.length }),
    formatDose(exercise),
    exercise.videoUrl && t('templates.hasVideo'),
  );
}
