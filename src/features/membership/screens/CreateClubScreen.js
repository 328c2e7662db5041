import { useLocales } from 'expo-localization';
import Globe from 'lucide-react-native/icons/globe';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import { useCreateClub } from '@/api/clubs';
import { ClubNameField, PickerField, TimeZoneField } from '@/features/club';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  FormScreen,
  NavBar,
  useToast,
} from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';
import { getDeviceTimeZone } from '@/shared/utils/time';

import { Introduction } from '../components/Introduction';
import { findDeviceCountry, listCountryOptions } from '../utils/countries';

export function CreateClubScreen() {
  const { t, language } = useTranslation();
  const toast = useToast();
  const createClub = useCreateClub();
  const deviceLocales = useLocales();
  const countryOptions = useMemo(() => listCountryOptions(language), [language]);
  const form = useForm({
    defaultValues: {
      name: '',
      country: findDeviceCountry(deviceLocales),
      timezone: getDeviceTimeZone(),
    },
  });
  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    await createClub.mutateAsync({ ...values, name: values.name.trim() });
    toast.showSuccess(t('membership.create.success'));
  });

  return (
    <FormScreen
      navBar={<NavBar />}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('membership.create.submit')} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Introduction title={t('membership.create.title')} message={t('membership.create.message')} />
      <ClubNameField form={form} />
      <PickerField
        form={form}
        name="country"
        icon={Globe}
        label={t('membership.create.country')}
        searchLabel={t('membership.create.searchCountry')}
        options={countryOptions}
      />
      <TimeZoneField form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
