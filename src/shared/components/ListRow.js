import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/shared/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A title and subtitle between `leading` and `trailing` elements, with `children` below them. It
 * belongs in a ListGroup, a ListGroupItem or a Sheet. A pressable row ends in a chevron unless
 * `trailing` is given; null leaves the end empty.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  children,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.content}>
        <AppText variant="rowTitle" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
        {children}
      </View>
      {hasChevron ? <ChevronRight size={20} color={colors.foregroundMuted} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 2 },
});
