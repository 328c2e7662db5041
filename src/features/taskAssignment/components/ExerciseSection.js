import ListPlus from 'lucide-react-native/icons/list-plus';
import { useController } from 'react-hook-form';

import { ExerciseDetailFields, ExerciseTitleField } from '@/features/exerciseForm';
import { ExerciseRow } from '@/features/templates';
import { Button, ListGroup, SwitchRow, TextButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { useExerciseSource } from '../hooks/useExerciseSource';
import { TemplateChooser } from './TemplateChooser';

function SaveAsTemplateSwitch({ form }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isSavedAsTemplate' });
  return (
    <SwitchRow
      title={t('taskAssignment.exercise.saveAsTemplate')}
      subtitle={t('taskAssignment.exercise.saveAsTemplateHint')}
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

/** What to send. A chosen exercise shows as a summary until the coach edits it. */
export function ExerciseSection({ form, templatesQuery, initialExercise }) {
  const { t } = useTranslation();
  const exerciseSource = useExerciseSource(form, initialExercise);
  const { source, isExpanded, expandFields } = exerciseSource;
  const isSummarized = source !== undefined && !isExpanded;
  const isInLibrary = templatesQuery.data?.items.some(({ id }) => id === source?.id);

  return (
    <>
      <TemplateChooser query={templatesQuery} exerciseSource={exerciseSource} />
      {!isSummarized && <ExerciseTitleField form={form} />}
      {isExpanded && <ExerciseDetailFields form={form} />}
      {!source && !isExpanded && (
        <Button
          isCompact
          variant="secondary"
          icon={ListPlus}
          label={t('taskAssignment.exercise.addDetails')}
          onPress={expandFields}
        />
      )}
      <ListGroup>
        {isSummarized && (
          <ExerciseRow
            exercise={source}
            leading={null}
            trailing={<TextButton label={t('common.edit')} onPress={expandFields} />}
          />
        )}
        {!(isSummarized && isInLibrary) && <SaveAsTemplateSwitch form={form} />}
      </ListGroup>
    </>
  );
}
