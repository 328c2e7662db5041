import { useState } from 'react';

import { ExerciseRow, searchTemplates } from '@/features/templates';
import { AppText, QueryFallback, SearchField, Sheet, SkeletonRows } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { IncrementalList } from './IncrementalList';

const INITIAL_ROW_COUNT = 20;

function TemplateSearch({ templates, onChoose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = searchTemplates(templates, search);
  return (
    <>
      <SearchField label={t('templates.library.search')} value={search} onChangeText={setSearch} />
      <IncrementalList
        items={matches}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(template) => (
          <ExerciseRow key={template.id} exercise={template} onPress={() => onChoose(template)} />
        )}
      />
      {matches.length === 0 && (
        <AppText variant="secondary" align="center">
          {t('templates.library.noMatch.title')}
        </AppText>
      )}
    </>
  );
}

/** `templates` is undefined until `query` has data. `children` hold a nested sheet. */
export function LibrarySheet({ title, query, templates, onChoose, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {templates ? (
        <TemplateSearch templates={templates} onChoose={onChoose} />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows count={4} />} />
      )}
      {children}
    </Sheet>
  );
}
