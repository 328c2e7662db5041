import { useForm } from 'react-hook-form';

import { useTaskOperations } from '@/api/taskAssignments';
import { useToast } from '@/shared/components';
import { useFormSubmit } from '@/shared/hooks/useFormSubmit';
import { useTranslation } from '@/shared/i18n';

/** The optional effort and comment of "Mark done". Returns `{ form, submit, isSubmitting, error }`. */
export function useCompletionForm(assignment) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { completeTask } = useTaskOperations();
  const form = useForm({ defaultValues: { effort: null, comment: '' } });

  const submission = useFormSubmit(form, async ({ effort, comment }) => {
    await completeTask(assignment, { effort, comment: comment.trim() || null });
    showSuccess(t('tasks.completion.saved'));
  });

  return { form, ...submission };
}
