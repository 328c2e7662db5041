import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip, Notice, Row, SectionHeader } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

const ICONS_BY_ROLE = { athlete: Footprints, coach: ClipboardList };

/** The role to request, and what a member in that role shares with the club. */
export function RoleField({ form }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'role' });
  return (
    <>
      <SectionHeader title={t('membership.join.role')} />
      <Row role="radiogroup" aria-label={t('membership.join.role')}>
        {Object.entries(ICONS_BY_ROLE).map(([role, icon]) => (
          <Chip
            key={role}
            icon={icon}
            label={t(`common.roles.${role}`)}
            isSelected={field.value === role}
            onPress={() => field.onChange(role)}
            style={styles.option}
          />
        ))}
      </Row>
      <Notice
        icon={Eye}
        title={t('membership.join.sharing.title')}
        message={t(`membership.join.sharing.${field.value}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, minHeight: 52 },
});
