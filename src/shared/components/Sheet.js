import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { useTranslation } from '@/shared/i18n';
import { colors, containerStyles, radii, sizes, spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { SheetWindow } from './SheetWindow';

const OPEN_DURATION_MS = 260;
const OPEN_DISTANCE = 320;
const DISMISS_DISTANCE = 90;

/**
 * A bottom sheet, open for as long as it is mounted. iOS cannot present a modal while another one
 * closes, so a second step replaces `children` or nests inside them; it never opens a sibling sheet.
 */
export function Sheet({ title, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openFraction = useAnimatedNumber(1, OPEN_DURATION_MS);
  const dragDistance = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      dragDistance.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * OPEN_DISTANCE + dragDistance.get() }],
  }));

  return (
    <SheetWindow title={title} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <AppText variant="subheading" role="heading" numberOfLines={3}>
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={containerStyles.screenContent}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    backgroundColor: colors.backgroundCard,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.backgroundSelected,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
