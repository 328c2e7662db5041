import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Column } from '@/shared/components';
import { colors, spacing } from '@/shared/theme';

import { Wordmark } from './Wordmark';

/**
 * An `illustration` that takes the free height, a title and message, and `children` as actions at
 * the bottom. The wordmark stands in for a missing `navBar`.
 */
export function HeroScreen({ navBar, illustration, title, message, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {navBar ?? <Wordmark style={styles.wordmark} />}
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {illustration}
        <Column gap="sm" aria-live="polite" style={styles.text}>
          <AppText variant="heading" role="heading" align="center">
            {title}
          </AppText>
          <AppText color={colors.foregroundSecondary} align="center">
            {message}
          </AppText>
        </Column>
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundScreen },
  wordmark: { justifyContent: 'center', paddingTop: spacing.xl },
  content: { flexGrow: 1 },
  text: { paddingHorizontal: spacing.xl },
  // The minimum keeps the text in place while actions come and go.
  actions: {
    minHeight: 160,
    justifyContent: 'flex-end',
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
});
