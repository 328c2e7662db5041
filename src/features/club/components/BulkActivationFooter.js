import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useActivateMemberships } from '@/api/memberships';
import { Button, IconButton, Row, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { getActivationTeamIds } from '../utils/selection';
import { TeamChoiceSheet } from './TeamChoiceSheet';

export function BulkActivationFooter({ selection }) {
  const { t } = useTranslation();
  const toast = useToast();
  const activateMemberships = useActivateMemberships();
  // A copy of the selection, which empties as soon as the activated requests leave the list.
  const [membershipIds, setMembershipIds] = useState(null);
  const selectedCount = selection.selectedIds.length;

  async function activateSelection(teamIds) {
    await activateMemberships.mutateAsync({ membershipIds, teamIds });
    toast.showSuccess(t('club.requests.activated', { count: membershipIds.length }));
    selection.endSelection();
  }

  return (
    <Row>
      <IconButton isLarge icon={X} label={t('common.cancel')} onPress={selection.endSelection} />
      <Button
        label={t('club.requests.activateCount', { count: selectedCount })}
        disabled={selectedCount === 0}
        onPress={() => setMembershipIds(selection.selectedIds)}
        style={styles.activate}
      />
      {membershipIds && (
        <TeamChoiceSheet
          title={t('club.requests.activateCount', { count: membershipIds.length })}
          confirmLabel={t('club.actions.activate.label')}
          getInitialTeamIds={getActivationTeamIds}
          onConfirm={activateSelection}
          onClose={() => setMembershipIds(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  activate: { flex: 1 },
});
