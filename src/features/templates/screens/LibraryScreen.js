import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';

import { useTemplatesQuery } from '@/api/templates';
import { SyncNotice } from '@/features/sync';
import { useSelectedTeam } from '@/features/teamSelection';
import {
  Button,
  EmptyState,
  ListScreen,
  PageTitle,
  QueryFallback,
  SearchField,
  SkeletonRows,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { StarterSection } from '../components/StarterSection';
import { TemplateCard } from '../components/TemplateCard';
import { TemplateSheet } from '../components/TemplateSheet';
import { useStarterTemplates } from '../hooks/useStarterTemplates';
import { listMissingStarters, searchTemplates } from '../utils/templateLists';

function EmptyLibrary({ query, search }) {
  const { t } = useTranslation();
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<SkeletonRows count={6} />} />;
  }
  const textKey = search ? 'templates.library.noMatch' : 'templates.library.empty';
  return (
    <EmptyState
      icon={search ? SearchX : BookOpen}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
    />
  );
}

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useTemplatesQuery();
  const starters = useStarterTemplates();
  const { team } = useSelectedTeam();
  const [search, setSearch] = useState('');
  const [openTemplateId, setOpenTemplateId] = useState(null);

  const templates = query.data?.items ?? [];
  const openTemplate = templates.find(({ id }) => id === openTemplateId);
  const missingStarters = query.data ? listMissingStarters(starters, templates) : [];
  const offeredStarters = searchTemplates(missingStarters, search);
  const hasStarterMatch = search !== '' && offeredStarters.length > 0;

  const assignTemplate = useCallback(
    (templateId) => navigation.navigate('AssignTask', { templateId }),
    [navigation],
  );
  const onAssign = team ? assignTemplate : undefined;

  const header = (
    <>
      <PageTitle overline={t('templates.library.overline')} title={t('common.tabs.Library')} />
      <SyncNotice query={query} />
      {(templates.length > 0 || search !== '') && (
        <SearchField
          label={t('templates.library.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </>
  );

  return (
    <>
      <ListScreen
        header={header}
        data={searchTemplates(templates, search)}
        renderItem={({ item }) => (
          <TemplateCard template={item} onOpen={setOpenTemplateId} onAssign={onAssign} />
        )}
        empty={hasStarterMatch ? null : <EmptyLibrary query={query} search={search} />}
        ListFooterComponent={
          offeredStarters.length > 0 ? <StarterSection starters={offeredStarters} /> : null
        }
        onRefresh={query.refetch}
        footer={
          <Button
            icon={Plus}
            label={t('templates.newExercise')}
            onPress={() => navigation.navigate('TemplateEditor')}
          />
        }
      />
      {openTemplate && (
        <TemplateSheet
          template={openTemplate}
          onAssign={onAssign}
          onClose={() => setOpenTemplateId(null)}
        />
      )}
    </>
  );
}
