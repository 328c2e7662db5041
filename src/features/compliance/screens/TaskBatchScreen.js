import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTaskBatchQuery } from '@/api/taskBatches';
import { useClubDate } from '@/api/useClubDate';
import { SyncNotice } from '@/features/sync';
import {
  EmptyState,
  ListScreen,
  NavBar,
  QueryFallback,
  ScrollScreen,
  SectionHeader,
  SkeletonBlock,
  SkeletonCard,
  SkeletonRows,
} from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { useTranslation } from '@/shared/i18n';
import { radii, spacing } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { AssignmentRow } from '../components/AssignmentRow';
import { AssignmentSheet } from '../components/AssignmentSheet';
import { SentExercise } from '../components/SentExercise';
import { TaskActions } from '../components/TaskActions';
import { TaskHeading, TaskStats } from '../components/TaskHeader';
import { TaskMenu } from '../components/TaskMenu';
import { groupAssignments } from '../utils/taskProgress';

function TaskSkeleton() {
  return (
    <>
      <SkeletonBlock width="70%" height={30} radius={radii.small} />
      <SkeletonBlock width="45%" />
      <SkeletonCard height={102} />
      <SkeletonRows count={5} />
    </>
  );
}

function GroupHeader({ section }) {
  const { t } = useTranslation();
  const title = joinDetails(t(`compliance.groups.${section.key}`), section.data.length);
  return (
    <View style={styles.groupHeader}>
      <SectionHeader title={title} />
    </View>
  );
}

export function TaskBatchScreen({ route }) {
  const { t } = useTranslation();
  const now = useNow();
  const query = useTaskBatchQuery(route.params.batchId);
  const { isOutdated } = useClubDate(query);
  const [selectedAssignmentId, setSelectedAssignmentId] = useState(null);
  const batch = query.data;

  if (!batch) {
    return (
      <ScrollScreen navBar={<NavBar />}>
        <QueryFallback query={query} skeleton={<TaskSkeleton />} />
      </ScrollScreen>
    );
  }

  const selectedAssignment = batch.assignments.find(({ id }) => id === selectedAssignmentId);

  return (
    <>
      <ListScreen
        isGrouped
        navBar={<NavBar>{!batch.withdrawnAt && <TaskMenu batch={batch} now={now} />}</NavBar>}
        header={
          <>
            <TaskHeading batch={batch} now={now} />
            <SyncNotice query={query} />
            <TaskStats batch={batch} now={now} />
            <SentExercise batch={batch} now={now} />
          </>
        }
        sections={groupAssignments(batch, now)}
        renderSectionHeader={({ section }) => <GroupHeader section={section} />}
        renderSectionFooter={() => <View style={styles.groupFooter} />}
        renderItem={({ item, index, section }) => (
          <AssignmentRow
            assignment={item}
            group={section.key}
            now={now}
            isStatusOutdated={isOutdated}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            onSelect={setSelectedAssignmentId}
          />
        )}
        empty={
          <EmptyState
            icon={Users}
            title={t('compliance.empty.recipients.title')}
            message={t('compliance.empty.recipients.message')}
          />
        }
        footer={<TaskActions batch={batch} now={now} />}
        onRefresh={query.refetch}
      />
      {selectedAssignment && (
        <AssignmentSheet
          batch={batch}
          assignment={selectedAssignment}
          now={now}
          onClose={() => setSelectedAssignmentId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groupHeader: { marginBottom: spacing.md },
  groupFooter: { height: spacing.md },
});
