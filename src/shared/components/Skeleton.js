import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/shared/i18n';
import { colors, radii, sizes, spacing } from '@/shared/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 900;

/** Wraps the placeholders of content that is loading, and pulses. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width, height = 12, radius = radii.round }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

export function SkeletonCard({ height, style }) {
  return (
    <Card style={[{ height }, style]}>
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="70%" height={24} radius={radii.small} />
    </Card>
  );
}

export function SkeletonRows({ count }) {
  return Array.from({ length: count }, (_item, index) => (
    <Card key={index} style={styles.row}>
      <Row gap="md">
        <SkeletonBlock width={sizes.avatar} height={sizes.avatar} />
        <Column fill gap="sm">
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="35%" height={10} />
        </Column>
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.backgroundControl },
  row: { padding: spacing.md, borderRadius: radii.row },
});
