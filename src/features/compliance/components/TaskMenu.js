import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { useWithdrawTaskBatch } from '@/api/taskBatches';
import { ActionRow, Column, ConfirmSheet, IconButton, Sheet, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useSendAgain } from '../hooks/useSendAgain';
import { DeadlineSheet } from './DeadlineSheet';

function TaskMenuSheet({ batch, now, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const sendAgain = useSendAgain(batch);
  const withdrawMutation = useWithdrawTaskBatch(batch.id);
  const [nestedSheet, setNestedSheet] = useState(null);
  const deadlineTitle = t(
    batch.deadline ? 'compliance.deadline.change' : 'compliance.deadline.set',
  );
  const closeNestedSheet = () => setNestedSheet(null);

  function openEditForm() {
    onClose();
    navigation.navigate('EditTask', { batchId: batch.id });
  }

  function openAssignForm() {
    onClose();
    sendAgain();
  }

  async function withdrawTask() {
    await withdrawMutation.mutateAsync();
    onClose();
    toast.showSuccess(t('compliance.withdraw.done'));
  }

  return (
    <Sheet title={batch.title} onClose={onClose}>
      <Column>
        <ActionRow icon={Pencil} title={t('compliance.menu.edit')} onPress={openEditForm} />
        <ActionRow
          icon={CalendarClock}
          title={deadlineTitle}
          onPress={() => setNestedSheet('deadline')}
        />
        <ActionRow icon={Repeat} title={t('compliance.sendAgain')} onPress={openAssignForm} />
        <ActionRow
          isDestructive
          icon={Ban}
          title={t('compliance.withdraw.action')}
          onPress={() => setNestedSheet('withdrawal')}
        />
      </Column>
      {nestedSheet === 'deadline' && (
        <DeadlineSheet
          title={deadlineTitle}
          batch={batch}
          now={now}
          onSaved={onClose}
          onClose={closeNestedSheet}
        />
      )}
      {nestedSheet === 'withdrawal' && (
        <ConfirmSheet
          title={t('compliance.withdraw.title')}
          message={t('compliance.withdraw.message')}
          confirmLabel={t('compliance.withdraw.confirm')}
          onConfirm={withdrawTask}
          onClose={closeNestedSheet}
        />
      )}
    </Sheet>
  );
}

/** The button and the sheet for changing a sent task. */
export function TaskMenu({ batch, now }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('compliance.menu.label')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TaskMenuSheet batch={batch} now={now} onClose={() => setIsOpen(false)} />}
    </>
  );
}
