import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSaveTemplate, useTemplatesQuery } from '@/api/templates';
import {
  ExerciseDetailFields,
  ExerciseTitleField,
  SubmitFooter,
  toExercise,
  toExerciseValues,
} from '@/features/exerciseForm';
import { AppText, DiscardGuard, FormScreen, NavBar, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { generateId } from '@/shared/utils/ids';

/** Edits the cached template `route.params.templateId`, or creates one without that parameter. */
export function TemplateEditorScreen({ navigation, route }) {
  const { t, formatDuration } = useTranslation();
  const { showSuccess } = useToast();
  const saveTemplate = useSaveTemplate();
  const isNew = !route.params?.templateId;
  const [templateId] = useState(() => route.params?.templateId ?? generateId());
  const template = useTemplatesQuery().data?.items.find(({ id }) => id === templateId);
  const form = useForm({ defaultValues: toExerciseValues(template, formatDuration) });

  async function saveValues(values) {
    await saveTemplate.mutateAsync({ id: templateId, ...toExercise(values) });
    showSuccess(t('templates.editor.saved'));
    // The coach can close the form while the request is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      navBar={
        <NavBar isModal title={t(isNew ? 'templates.newExercise' : 'templates.editor.title')} />
      }
      footer={<SubmitFooter form={form} label={t('templates.editor.save')} onSubmit={saveValues} />}
    >
      <AppText variant="secondary">
        {t(isNew ? 'templates.editor.newHint' : 'templates.editor.editHint')}
      </AppText>
      <ExerciseTitleField form={form} />
      <ExerciseDetailFields form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}
