import { StyleSheet, View } from 'react-native';

import { AppText, ListGroup, Row, SectionHeader } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, radii, spacing, tones } from '@/shared/theme';

export function StepList({ steps }) {
  const { t } = useTranslation();
  if (steps.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('tasks.detail.steps')} />
      <ListGroup>
        {steps.map((step, index) => (
          <Row key={index} accessible gap="md" style={styles.step}>
            <View style={styles.number}>
              <AppText variant="action" color={colors.accent} allowFontScaling={false}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.accent.fill,
  },
  text: { flex: 1 },
});
