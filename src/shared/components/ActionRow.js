import { ActivityIndicator } from 'react-native';

import { colors } from '@/shared/theme';

import { IconAvatar } from './Avatar';
import { ListRow } from './ListRow';

/** One command in a Sheet's menu or a ListGroup. */
export function ActionRow({ icon, isDestructive, isLoading, ...rowProps }) {
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={isDestructive ? 'red' : 'accent'} />}
      titleColor={isDestructive ? colors.statusRed : undefined}
      trailing={isLoading ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
      disabled={isLoading}
      aria-busy={isLoading}
      {...rowProps}
    />
  );
}
