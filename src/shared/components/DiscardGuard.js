import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useTranslation } from '@/shared/i18n';

import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the user leaves a screen whose react-hook-form `form` was edited, by the close
 * button, a swipe or Android's back button. Navigation from the submit handler passes.
 */
export function DiscardGuard({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
