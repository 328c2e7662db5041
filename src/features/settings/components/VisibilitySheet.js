import EyeOff from 'lucide-react-native/icons/eye-off';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { Button, IconAvatar, ListRow, Sheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function VisibilitySheet({ coachNames, onClose }) {
  const { t, formatList } = useTranslation();
  const coachCount = coachNames.length;
  return (
    <Sheet
      title={t('settings.visibility.title')}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
    >
      <View>
        <ListRow
          leading={<IconAvatar icon={Users} />}
          title={coachCount > 0 ? formatList(coachNames) : t('settings.visibility.noCoach')}
          subtitle={t('settings.visibility.coaches', { count: coachCount })}
        />
        <ListRow
          leading={<IconAvatar icon={Shield} tone="neutral" />}
          title={t('common.roles.manager')}
          subtitle={t('settings.visibility.manager')}
        />
        <ListRow
          leading={<IconAvatar icon={EyeOff} tone="neutral" />}
          title={t('settings.visibility.othersTitle')}
          subtitle={t('settings.visibility.others')}
        />
      </View>
    </Sheet>
  );
}
