import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useTaskBatchQuery, useUpdateTaskBatch } from '@/api/taskBatches';
import {
  ExerciseDetailFields,
  ExerciseTitleField,
  SubmitFooter,
  toExercise,
  toExerciseValues,
} from '@/features/exerciseForm';
import {
  AppText,
  DiscardGuard,
  FormScreen,
  NavBar,
  QueryFallback,
  ScrollScreen,
  SectionHeader,
  SkeletonCard,
  useToast,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { DeadlineSection } from '../components/DeadlineSection';

function EditTaskForm({ batch, navBar }) {
  const { t, formatDuration } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const updateBatch = useUpdateTaskBatch(batch.id);
  const form = useForm({
    defaultValues: { ...toExerciseValues(batch, formatDuration), deadline: batch.deadline },
  });

  async function saveValues(values) {
    await updateBatch.mutateAsync({ exercise: toExercise(values), deadline: values.deadline });
    showSuccess(t('taskAssignment.edit.saved'));
    // The coach can close the form while the request is pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      navBar={navBar}
      footer={
        <SubmitFooter form={form} label={t('taskAssignment.edit.save')} onSubmit={saveValues} />
      }
    >
      <AppText variant="secondary">{t('taskAssignment.edit.hint')}</AppText>
      <DeadlineSection form={form} />
      <SectionHeader title={t('taskAssignment.exercise.title')} />
      <ExerciseTitleField form={form} />
      <ExerciseDetailFields form={form} />
      <DiscardGuard form={form} />
    </FormScreen>
  );
}

export function EditTaskScreen({ route }) {
  const { t } = useTranslation();
  const query = useTaskBatchQuery(route.params.batchId);
  const navBar = <NavBar isModal title={t('taskAssignment.edit.title')} />;

  return query.data ? (
    <EditTaskForm batch={query.data} navBar={navBar} />
  ) : (
    <ScrollScreen navBar={navBar}>
      <QueryFallback query={query} skeleton={<SkeletonCard height={240} />} />
    </ScrollScreen>
  );
}
