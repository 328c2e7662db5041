import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useState } from 'react';

import { ActionRow, ListGroup, SectionHeader } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useOpenMembers } from '../hooks/useManagerNavigation';
import { CloseClubSheet } from './CloseClubSheet';
import { SuccessorSheet } from './SuccessorSheet';

/** The two ways out of the manager role. */
export function StepDownSection({ club }) {
  const { t } = useTranslation();
  const openMembers = useOpenMembers();
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = {
    onClose: () => setOpenSheet(null),
    onOpenMembers() {
      setOpenSheet(null);
      openMembers(club.counts.athletes > 0 ? 'athletes' : 'coaches');
    },
  };

  return (
    <>
      <SectionHeader title={t('club.settings.stepDown')} />
      <ListGroup>
        <ActionRow
          icon={ArrowRightLeft}
          title={t('club.settings.transfer.title')}
          subtitle={t('club.settings.transfer.hint')}
          onPress={() => setOpenSheet('transfer')}
        />
        <ActionRow
          icon={ShieldOff}
          isDestructive
          title={t('club.settings.close.title')}
          subtitle={t('club.settings.close.hint')}
          onPress={() => setOpenSheet('close')}
        />
      </ListGroup>
      {openSheet === 'transfer' && <SuccessorSheet {...sheetProps} />}
      {openSheet === 'close' && <CloseClubSheet club={club} {...sheetProps} />}
    </>
  );
}
