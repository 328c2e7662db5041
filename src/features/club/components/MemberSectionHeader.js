import { StyleSheet, View } from 'react-native';

import { AppText, SectionHeader, TextButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';

function SelectionButton({ selection }) {
  const { t } = useTranslation();
  if (!selection.isSelecting) {
    return <TextButton label={t('club.requests.select')} onPress={selection.selectNone} />;
  }
  return selection.selectedIds.length < selection.requestCount ? (
    <TextButton label={t('club.requests.selectAll')} onPress={selection.selectAll} />
  ) : (
    <TextButton label={t('club.requests.selectNone')} onPress={selection.selectNone} />
  );
}

/** The heading of the members in `state`. Above requests it says what one tap on Activate does. */
export function MemberSectionHeader({ state, clubTeams, selection }) {
  const { t } = useTranslation();
  const isPending = state === 'pending';
  return (
    <View style={styles.header}>
      <SectionHeader title={t(`club.members.states.${state}`)}>
        {isPending && selection.requestCount > 1 && <SelectionButton selection={selection} />}
      </SectionHeader>
      {isPending && clubTeams?.length === 1 && (
        <AppText variant="secondary">
          {t('club.requests.onlyTeam', { team: clubTeams[0].name })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
