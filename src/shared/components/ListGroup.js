import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/shared/theme';

/** One slice of a card with dividers, so that a virtualised list can look like a ListGroup. */
export function ListGroupItem({ isFirst, isLast, children }) {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

/** A card of rows with dividers, for short lists. */
export function ListGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: 14,
    backgroundColor: colors.backgroundCard,
    borderColor: colors.borderSubtle,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.row, borderTopRightRadius: radii.row },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.row,
    borderBottomRightRadius: radii.row,
  },
  divider: { height: 1, backgroundColor: colors.borderSubtle },
});
