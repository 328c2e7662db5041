import Link from 'lucide-react-native/icons/link';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

import { isValidVideoLink } from '../utils/videoLink';
import { DoseFields } from './DoseFields';
import { StepFields } from './StepFields';

/** `form` is a react-hook-form form with the values of `toExerciseValues`. */
export function ExerciseTitleField({ form }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name="title"
      label={t('templates.form.title')}
      placeholder={t('templates.form.titlePlaceholder')}
      isRequired
      maxCharacters={INPUT_LIMITS.title}
      enterKeyHint="done"
    />
  );
}

/** Every field of an exercise but its title. All of them are optional. */
export function ExerciseDetailFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        form={form}
        name="description"
        label={t('templates.form.description')}
        placeholder={t('templates.form.descriptionPlaceholder')}
        maxCharacters={INPUT_LIMITS.description}
        multiline
        inputStyle={styles.description}
      />
      <DoseFields form={form} />
      <FormTextField
        form={form}
        name="videoUrl"
        label={t('templates.form.videoLink')}
        placeholder={t('templates.form.videoLinkPlaceholder')}
        icon={Link}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        validate={(text) => isValidVideoLink(text) || t('templates.form.videoLinkError')}
      />
      <StepFields form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 88 },
});
