import { useForm } from 'react-hook-form';

import { useClubQuery, useUpdateClub } from '@/api/clubs';
import { useProfile } from '@/api/profile';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormScreen,
  NavBar,
  QueryFallback,
  SkeletonRows,
  useToast,
} from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

import { ClubNameField } from '../components/ClubNameField';
import { StepDownSection } from '../components/StepDownSection';
import { TimeZoneField } from '../components/TimeZoneField';

export function ClubSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { club } = useProfile().membership;
  const query = useClubQuery();
  const updateClub = useUpdateClub();
  const form = useForm({ defaultValues: { name: club.name, timezone: club.timezone } });
  const { submit, isSubmitting, error } = useFormSubmit(form, async ({ name, timezone }) => {
    await updateClub.mutateAsync({ name: name.trim(), timezone });
    toast.showSuccess(t('club.settings.saved'));
    navigation.goBack();
  });

  return (
    <FormScreen
      navBar={<NavBar title={t('club.settings.title')} />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.save')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ClubNameField form={form} />
      <TimeZoneField form={form} />
      {query.data ? (
        <StepDownSection club={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows count={2} />} />
      )}
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
