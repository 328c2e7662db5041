import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, OptionSheet, TextButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

/** Unlike TeamPicker, it leaves the team that the tabs show unchanged. */
export function TeamField({ team, teams, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (teams.length === 1) {
    return (
      <AppText variant="action" color={colors.foregroundSecondary} numberOfLines={1}>
        {team.name}
      </AppText>
    );
  }
  return (
    <>
      <TextButton
        icon={ChevronsUpDown}
        label={team.name}
        aria-label={t('common.teamPicker.label', { name: team.name })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.teamPicker.title')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={team.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
