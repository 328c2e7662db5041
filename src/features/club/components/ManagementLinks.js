import { useNavigation } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';

import { IconAvatar, ListGroup, ListRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** The way to Members and Teams for a manager who coaches, whose tab bar has no room for them. */
export function ManagementLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {Object.entries({ Members: Users, Teams: Shirt }).map(([routeName, icon]) => (
        <ListRow
          key={routeName}
          leading={<IconAvatar icon={icon} />}
          title={t(`common.tabs.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListGroup>
  );
}
