import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, OptionSheet, Touchable } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors, containerStyles, sizes, spacing } from '@/shared/theme';

import { useSelectedTeam } from '../hooks/useSelectedTeam';

/** Names the selected team, and changes it when the coach has several. */
export function TeamPicker() {
  const { t } = useTranslation();
  const { team, teams, selectTeam } = useSelectedTeam();
  const [isOpen, setIsOpen] = useState(false);
  const hasChoice = teams.length > 1;

  return (
    <>
      <Touchable
        aria-label={t('common.teamPicker.label', { name: team.name })}
        disabled={!hasChoice}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      >
        <AppText variant="action" numberOfLines={1} style={styles.name}>
          {team.name}
        </AppText>
        {hasChoice && <ChevronDown size={16} color={colors.foreground} />}
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('common.teamPicker.title')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={team.id}
          onChange={selectTeam}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...containerStyles.pill,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
  },
  name: { flexShrink: 1 },
});
