import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/shared/theme';

import { ListRow } from './ListRow';

/** A ListRow that is one switch, so that the whole row is its touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.backgroundSelected,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.foreground },
});
