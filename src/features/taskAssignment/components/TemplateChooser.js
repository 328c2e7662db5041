import { useState } from 'react';

import { useStarterTemplates } from '@/features/templates';
import { ConfirmSheet, SectionHeader, TextButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import { LibrarySheet } from './LibrarySheet';
import { TemplateChips } from './TemplateChips';

/**
 * Offers the templates of `query`, or the starters while the library is empty, and asks before one
 * replaces typed text. `exerciseSource` is the result of `useExerciseSource`.
 */
export function TemplateChooser({ query, exerciseSource }) {
  const { t } = useTranslation();
  const starters = useStarterTemplates();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const [pendingChoice, setPendingChoice] = useState(null);
  const isLibraryEmpty = query.data?.items.length === 0;
  const templates = isLibraryEmpty ? starters : query.data?.items;
  const libraryTitle = t(isLibraryEmpty ? 'templates.library.starters' : 'common.tabs.Library');

  function applyChoice(template) {
    playSelectionHaptic();
    exerciseSource.applyTemplate(template);
    setIsLibraryOpen(false);
  }

  function chooseTemplate(template) {
    if (exerciseSource.hasEdits()) {
      setPendingChoice({ template });
    } else {
      applyChoice(template);
    }
  }

  const confirmation = pendingChoice && (
    <ConfirmSheet
      title={t('taskAssignment.exercise.replace.title')}
      message={t('taskAssignment.exercise.replace.message')}
      confirmLabel={t('taskAssignment.exercise.replace.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => applyChoice(pendingChoice.template)}
      onClose={() => setPendingChoice(null)}
    />
  );

  return (
    <>
      <SectionHeader title={t('taskAssignment.exercise.title')}>
        <TextButton label={libraryTitle} onPress={() => setIsLibraryOpen(true)} />
      </SectionHeader>
      <TemplateChips
        templates={templates}
        isLoading={query.isPending}
        source={exerciseSource.source}
        onChoose={chooseTemplate}
      />
      {isLibraryOpen ? (
        <LibrarySheet
          title={libraryTitle}
          query={query}
          templates={templates}
          onChoose={chooseTemplate}
          onClose={() => setIsLibraryOpen(false)}
        >
          {confirmation}
        </LibrarySheet>
      ) : (
        confirmation
      )}
    </>
  );
}
