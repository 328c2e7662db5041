import { useState } from 'react';

import { toExerciseValues } from '@/features/exerciseForm';
import { useTranslation } from '@/shared/i18n';

/**
 * Fills the exercise fields of `form` from a template. `source` is the exercise that they were last
 * filled with, or undefined for a blank task.
 */
export function useExerciseSource(form, initialSource) {
  const { formatDuration } = useTranslation();
  const [source, setSource] = useState(initialSource);
  const [isExpanded, setIsExpanded] = useState(false);

  function hasEdits() {
    return Object.entries(toExerciseValues(source, formatDuration)).some(
      ([name, value]) => JSON.stringify(form.getValues(name)) !== JSON.stringify(value),
    );
  }

  /** Blanks the fields when `template` is undefined. */
  function applyTemplate(template) {
    const values = {
      ...toExerciseValues(template, formatDuration),
      templateId: template?.id ?? null,
      isSavedAsTemplate: false,
    };
    for (const [name, value] of Object.entries(values)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors(Object.keys(values));
    setSource(template);
    setIsExpanded(false);
  }

  return { source, isExpanded, expandFields: () => setIsExpanded(true), hasEdits, applyTemplate };
}
