import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Footprints from 'lucide-react-native/icons/footprints';
import Shirt from 'lucide-react-native/icons/shirt';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionRow, AppText, Badge, Row, Sheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { listMemberActions } from '../utils/members';
import { MemberActionSheet } from './MemberActionSheet';

const ROW_PROPS_BY_ACTION = {
  activate: { icon: UserCheck },
  reactivate: { icon: UserCheck },
  chooseTeams: { icon: Shirt },
  makeCoach: { icon: ClipboardList },
  makeAthlete: { icon: Footprints },
  transfer: { icon: ArrowRightLeft },
  reject: { icon: UserX, isDestructive: true },
  deactivate: { icon: UserMinus, isDestructive: true },
};

export function MemberMenuSheet({ member, onClose }) {
  const { t } = useTranslation();
  const [openAction, setOpenAction] = useState(null);

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <AppText color={colors.foregroundSecondary} selectable>
        {member.email}
      </AppText>
      <Row wrap>
        <Badge tone="accent" label={t(`common.roles.${member.role}`)} />
        {member.teams.map(({ id, name }) => (
          <Badge key={id} icon={Shirt} label={name} />
        ))}
      </Row>
      <View>
        {listMemberActions(member).map((action) => (
          <ActionRow
            key={action}
            title={t(`club.actions.${action}.label`)}
            onPress={() => setOpenAction(action)}
            {...ROW_PROPS_BY_ACTION[action]}
          />
        ))}
      </View>
      {openAction && (
        <MemberActionSheet
          member={member}
          action={openAction}
          onDone={onClose}
          onClose={() => setOpenAction(null)}
        />
      )}
    </Sheet>
  );
}
