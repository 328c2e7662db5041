import MoonStar from 'lucide-react-native/icons/moon-star';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useCachedCheckIns, useRefusedCheckIns, useSubmitCheckIn } from '@/api/checkIns';
import {
  AppText,
  Button,
  DiscardGuard,
  ErrorNotice,
  FormScreen,
  FormTextField,
  NavBar,
  Notice,
  useToast,
} from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';
import { toLocalDate } from '@/shared/utils/time';

import { RatingField } from '../components/RatingField';
import { CHECK_IN_ITEMS } from '../utils/checkInItems';
import { findCheckIn } from '../utils/findCheckIn';

function toFormValues(checkIn) {
  const answers = CHECK_IN_ITEMS.map((item) => [item, checkIn?.[item] ?? null]);
  return { ...Object.fromEntries(answers), note: checkIn?.note ?? '' };
}

/** `route.params.localDate` is the date that Today shows; without it, the phone's date applies. */
export function CheckInScreen({ navigation, route }) {
  const { t, formatLongDate } = useTranslation();
  const toast = useToast();
  const submitCheckIn = useSubmitCheckIn();
  const now = useNow();
  const [openedDate] = useState(route.params?.localDate ?? toLocalDate(now));
  const knownCheckIns = [...useCachedCheckIns(), ...useRefusedCheckIns()];
  const form = useForm({ defaultValues: toFormValues(findCheckIn(knownCheckIns, openedDate)) });
  const answers = useWatch({ control: form.control, name: CHECK_IN_ITEMS });
  const missingCount = answers.filter((answer) => answer === null).length;

  const { submit, isSubmitting, error } = useFormSubmit(form, async (values) => {
    await submitCheckIn({ ...values, note: values.note.trim() || null });
    toast.showSuccess(t('checkIns.form.saved'));
    navigation.popTo('Tabs', { screen: 'Today' });
  });

  return (
    <FormScreen
      navBar={
        <NavBar isModal title={t('checkIns.form.title')}>
          <AppText variant="secondary">
            {t('checkIns.form.progress', {
              answered: answers.length - missingCount,
              total: answers.length,
            })}
          </AppText>
        </NavBar>
      }
      footer={
        <>
          <ErrorNotice error={error} />
          {toLocalDate(now) > openedDate && (
            <Notice
              icon={MoonStar}
              tone="accent"
              title={t('checkIns.form.newDay', { date: formatLongDate(now) })}
            />
          )}
          <Button
            label={
              missingCount > 0
                ? t('checkIns.form.missing', { count: missingCount })
                : t('checkIns.form.submit')
            }
            disabled={missingCount > 0}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {CHECK_IN_ITEMS.map((item) => (
        <RatingField key={item} form={form} item={item} />
      ))}
      <FormTextField
        form={form}
        name="note"
        label={t('checkIns.form.note')}
        placeholder={t('checkIns.form.notePlaceholder')}
        isLabelHidden
        multiline
        hasCounter
        maxCharacters={INPUT_LIMITS.note}
      />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
