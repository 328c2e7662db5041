import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { AppText, Card, Column, IconAvatar, Row } from '@/shared/components';
import { colors, tones } from '@/shared/theme';

/** One of the two ways into a club. */
export function ChoiceCard({ icon, tone, audience, title, message, onPress }) {
  return (
    <Card tone={tone} aria-label={title} onPress={onPress}>
      <Row gap="md">
        <IconAvatar icon={icon} tone={tone} size={48} />
        <Column fill>
          <AppText variant="label" color={tones[tone].color}>
            {audience}
          </AppText>
          <AppText variant="subheading">{title}</AppText>
        </Column>
        <ArrowRight size={20} color={tones[tone].color} />
      </Row>
      <AppText color={colors.foregroundSecondary}>{message}</AppText>
    </Card>
  );
}
