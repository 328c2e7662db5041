import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText, Touchable } from '@/shared/components';
import { colors, radii, spacing } from '@/shared/theme';

/** Fills the video's frame until it is tapped. It is drawn, so that it needs no request. */
export function VideoPoster({ icon: Icon, label, caption, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.poster}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="posterGlow" cx="25%" cy="15%" r="90%">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.24} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#posterGlow)" />
      </Svg>
      <View style={styles.circle}>
        <Icon size={26} color={colors.backgroundScreen} />
      </View>
      <AppText variant="action">{label}</AppText>
      {caption && (
        <AppText variant="caption" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  caption: { paddingHorizontal: spacing.lg },
});
