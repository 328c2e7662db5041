import { DiscardGuard, FormTextField, SectionHeader } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

import { EffortPicker } from './EffortPicker';

export function CompletionFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('tasks.completion.title')} />
      <EffortPicker form={form} />
      <FormTextField
        form={form}
        name="comment"
        label={t('tasks.completion.comment')}
        placeholder={t('tasks.completion.commentPlaceholder')}
        maxCharacters={INPUT_LIMITS.note}
        hasCounter
        multiline
      />
      <DiscardGuard form={form} />
    </>
  );
}
