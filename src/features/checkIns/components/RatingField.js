import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, spacing, tones } from '@/shared/theme';

import { getAnswerTone, RATINGS } from '../utils/checkInItems';
import { RatingSlider } from './RatingSlider';

/** The slider for field `item` of a react-hook-form `form`, with the words for its ratings. */
export function RatingField({ form, item }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: item }).field;
  const isAnswered = value !== null;
  const title = t(`checkIns.items.${item}.title`);
  const describeRating = (rating) => t(`checkIns.items.${item}.ratings.${rating}`);
  const color = isAnswered ? tones[getAnswerTone(item, value)].color : colors.foregroundMuted;

  return (
    <View>
      <Row aria-hidden style={styles.labels}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="action" color={color}>
          {isAnswered ? describeRating(value) : t('checkIns.form.prompt')}
        </AppText>
      </Row>
      <RatingSlider
        label={title}
        value={value}
        valueText={
          isAnswered
            ? t('checkIns.form.answer', { value, description: describeRating(value) })
            : t('checkIns.form.unanswered')
        }
        color={color}
        onChange={onChange}
      />
      <Row aria-hidden style={[styles.labels, styles.endLabels]}>
        <AppText variant="caption">{describeRating(RATINGS[0])}</AppText>
        <AppText variant="caption">{describeRating(RATINGS.at(-1))}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between' },
  // Nearer to their own track than to the next title, without covering the slider's touch target.
  endLabels: { marginTop: -spacing.xs, marginBottom: spacing.sm, pointerEvents: 'none' },
  title: { flexShrink: 1 },
});
