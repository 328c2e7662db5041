import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { colors } from '@/shared/theme';

import { ListRow } from './ListRow';

const ICONS_BY_ROLE = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleCheck, unchecked: Circle },
};

/** A ListRow with a check mark. `role` is checkbox or radio. */
export function ChoiceRow({ role = 'checkbox', isChecked, trailing = null, ...rowProps }) {
  const Icon = ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={<Icon size={24} color={isChecked ? colors.accent : colors.foregroundMuted} />}
      trailing={trailing}
      {...rowProps}
    />
  );
}
