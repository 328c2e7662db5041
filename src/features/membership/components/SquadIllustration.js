import { StyleSheet } from 'react-native';

import { Row, ScoreRing } from '@/shared/components';
import { spacing } from '@/shared/theme';

/** Decoration: three wellness scores as a coach sees them. */
export function SquadIllustration() {
  return (
    <Row aria-hidden gap="lg" style={styles.illustration}>
      <ScoreRing size="medium" score={58} status="amber" />
      <ScoreRing size="large" score={83} status="green" />
      <ScoreRing size="medium" score={38} status="red" />
    </Row>
  );
}

const styles = StyleSheet.create({
  illustration: { justifyContent: 'center', paddingVertical: spacing.xl },
});
