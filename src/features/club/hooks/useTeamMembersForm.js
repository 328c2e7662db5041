import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useUpdateTeamMembers } from '@/api/teams';
import { useToast } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

import { toggleId } from '../utils/selection';

/** Holds only additions and removals, so that a search or an unloaded page never drops a member. */
export function useTeamMembersForm(teamId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const updateTeamMembers = useUpdateTeamMembers(teamId);
  const form = useForm({ defaultValues: { addUserIds: [], removeUserIds: [] } });
  const { addUserIds, removeUserIds } = useWatch({ control: form.control });

  const toggleMember = useCallback(
    ({ userId, teams }) => {
      const name = teams.some(({ id }) => id === teamId) ? 'removeUserIds' : 'addUserIds';
      form.setValue(name, toggleId(form.getValues(name), userId), { shouldDirty: true });
    },
    [form, teamId],
  );

  function isChosen({ userId, teams }) {
    return teams.some(({ id }) => id === teamId)
      ? !removeUserIds.includes(userId)
      : addUserIds.includes(userId);
  }

  const submission = useFormSubmit(form, async (changes) => {
    await updateTeamMembers.mutateAsync(changes);
    toast.showSuccess(t('club.team.saved'));
    navigation.goBack();
  });

  const changeCount = addUserIds.length + removeUserIds.length;
  return { form, changeCount, isChosen, toggleMember, ...submission };
}
