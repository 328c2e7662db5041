import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { IconAvatar } from './Avatar';

/** `children` offer the next action. */
export function EmptyState({ icon, tone, title, message, children }) {
  return (
    <View style={styles.state}>
      <IconAvatar icon={icon} tone={tone} size={72} />
      <AppText variant="subheading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.foregroundSecondary} align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  actions: { maxWidth: '100%', marginTop: spacing.md, gap: spacing.sm },
});
