import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/shared/theme';

/**
 * The frame of every screen: safe areas, a fixed `navBar` above the content and a `footer` for the
 * main button, which rides on the keyboard. Use it through ScrollScreen, ListScreen or FormScreen.
 */
export function Screen({ navBar, footer, onFooterLayout, children }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {navBar}
      {children}
      {footer && (
        <KeyboardStickyView enabled={!isAboveTabBar} offset={{ opened: bottomInset }}>
          <View onLayout={onFooterLayout} style={[styles.footer, !isAboveTabBar && styles.divided]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundScreen },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    backgroundColor: colors.backgroundScreen,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.borderSubtle },
});
