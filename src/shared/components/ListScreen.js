import { ActivityIndicator, FlatList, SectionList, StyleSheet, View } from 'react-native';

import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { useTranslation } from '@/shared/i18n';
import { colors, containerStyles, spacing } from '@/shared/theme';

import { Screen } from './Screen';

function ItemGap() {
  return <View style={styles.gap} />;
}

/**
 * A screen around a virtualised list: a SectionList when `sections` is given, else a FlatList.
 * `header` scrolls with the items and `empty` replaces them. `isGrouped` drops the gap between
 * items, for ListGroupItem. `pagedQuery` is an infinite query whose next page loads near the end.
 */
export function ListScreen({
  navBar,
  footer,
  onRefresh,
  header,
  empty,
  isGrouped,
  pagedQuery,
  ...listProps
}) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const List = listProps.sections ? SectionList : FlatList;

  function fetchNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) {
      pagedQuery.fetchNextPage();
    }
  }

  const pageSpinner = pagedQuery?.isFetchingNextPage ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.accent}
      style={styles.spinner}
    />
  ) : null;

  return (
    <Screen navBar={navBar} footer={footer}>
      <List
        tabIndex={0}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={<View>{empty}</View>}
        ListFooterComponent={pageSpinner}
        ItemSeparatorComponent={isGrouped ? null : ItemGap}
        onEndReached={fetchNextPage}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Virtualised lists miscalculate their spacers when the container has a gap.
  content: { ...containerStyles.screenContent, gap: 0 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  gap: { height: 10 },
  spinner: { padding: spacing.lg },
});
