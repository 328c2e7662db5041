import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones } from '@/shared/theme';

import { AppText } from './AppText';

function getInitials(name) {
  const words = name.split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  // Array.from splits by code point, which keeps an emoji whole.
  return outerWords
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = sizes.avatar }) {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <AppText variant={size > sizes.avatar ? 'subheading' : 'action'} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

export function IconAvatar({ icon: Icon, tone = 'accent', size = sizes.avatar }) {
  const { color, fill } = tones[tone];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon size={size * 0.46} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.backgroundControl,
  },
});
