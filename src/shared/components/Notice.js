import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { radii, spacing, tones } from '@/shared/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Layout';

/** A banner. `children` go below the text; other props, such as `onPress`, go to its Card. */
export function Notice({ icon: Icon, tone = 'neutral', title, message, children, ...cardProps }) {
  useAnnouncement(cardProps.role === 'alert' ? title : null);
  return (
    <Card tone={tone} style={styles.notice} {...cardProps}>
      <Row gap="md">
        <Icon size={20} color={tones[tone].color} />
        <Column fill style={styles.text}>
          <AppText variant="action">{title}</AppText>
          {Boolean(message) && <AppText variant="secondary">{message}</AppText>}
          {children}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.row },
  text: { gap: 2 },
});
