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
  Row,
  ScrollScreen,
  SectionHeader,
  SkeletonBlock,
  SkeletonCard,
  useToast,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { sizes } from '@/shared/theme';

import { DeadlineSection } from '../components/DeadlineSection';

/** Leaves out the unedited part, which another coach may have changed since the form opened. */
function getChanges(values, initialValues) {
  const exercise = toExercise(values);
  const isExerciseEdited = JSON.stringify(exercise) !== JSON.stringify(toExercise(initialValues));
  return {
    exercise: isExerciseEdited ? exercise : undefined,
    deadline: values.deadline === initialValues.deadline ? undefined : values.deadline,
  };
}

function EditTaskForm({ batch, navBar }) {
  const { t, formatDuration } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const updateBatch = useUpdateTaskBatch(batch.id);
  const form = useForm({
    defaultValues: { ...toExerciseValues(batch, formatDuration), deadline: batch.deadline },
  });

  async function saveValues(values) {
    await updateBatch.mutateAsync(getChanges(values, form.formState.defaultValues));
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

function FormSkeleton() {
  return (
    <>
      <SkeletonBlock width="80%" />
      <Row>
        <SkeletonBlock width={70} height={sizes.touchTarget} />
        <SkeletonBlock width={140} height={sizes.touchTarget} />
      </Row>
      <SkeletonCard height={88} />
      <SkeletonCard height={132} />
    </>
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
      <QueryFallback query={query} skeleton={<FormSkeleton />} />
    </ScrollScreen>
  );
}
