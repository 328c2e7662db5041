import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { colors, radii, spacing, tones } from '@/shared/theme';
import { playErrorHaptic, playSuccessHaptic } from '@/shared/utils/haptics';

import { AppText } from './AppText';

// Clears a tab bar with a main button above it.
const BOTTOM_OFFSET = 152;

const TOAST_KINDS = {
  success: { Icon: CircleCheck, tone: 'green', durationMs: 2800, playHaptic: playSuccessHaptic },
  error: { Icon: CircleAlert, tone: 'red', durationMs: 5000, playHaptic: playErrorHaptic },
};

const ToastContext = createContext(null);

function ToastMessage({ kind, message }) {
  const { Icon, tone } = TOAST_KINDS[kind];
  const insets = useSafeAreaInsets();
  const openFraction = useAnimatedNumber(1, 220);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * spacing.xl }],
  }));

  return (
    <Animated.View
      role="status"
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }, animatedStyle]}
    >
      <Icon size={20} color={tones[tone].color} />
      <AppText variant="action" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const { durationMs, playHaptic } = TOAST_KINDS[toast.kind];
    playHaptic();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showSuccess: (message) => setToast({ kind: 'success', message }),
      showError: (message) => setToast({ kind: 'error', message }),
    }),
    [],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <ToastMessage key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** Returns `{ showSuccess, showError }`: a short message with a haptic. An open Sheet covers it. */
export function useToast() {
  return useContext(ToastContext);
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundSelected,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
