import { StyleSheet } from 'react-native';

import { AppText, Badge, Row } from '@/shared/components';
import { colors } from '@/shared/theme';
import { getExerciseIcon } from '@/shared/utils/exercise';

import { useExerciseSummary } from '../hooks/useExerciseSummary';

/** The content of `exercise` below its title, for a Sheet. */
export function ExercisePreview({ exercise }) {
  const summary = useExerciseSummary(exercise);
  return (
    <>
      {summary !== '' && (
        <Row>
          <Badge tone="accent" icon={getExerciseIcon(exercise)} label={summary} />
        </Row>
      )}
      {exercise.description !== '' && (
        <AppText color={colors.foregroundSecondary}>{exercise.description}</AppText>
      )}
      {exercise.steps.map((step, index) => (
        <Row key={index} style={styles.step}>
          <AppText variant="numberSmall" color={colors.accent} style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{step}</AppText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'baseline' },
  number: { minWidth: 20 },
  text: { flex: 1 },
});
