import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';

import { PasswordSheet } from '@/features/auth';
import { ListGroup, SectionHeader } from '@/shared/components';
import { LANGUAGE_NAMES, useTranslation } from '@/shared/i18n';

import { DetailsSheet } from './DetailsSheet';
import { LanguageSheet } from './LanguageSheet';
import { SettingRow } from './SettingRow';

export function AccountSection({ profile }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <ListGroup>
        <SettingRow
          icon={User}
          title={t('auth.fields.name')}
          subtitle={profile.displayName}
          renderSheet={(onClose) => <DetailsSheet focusedField="displayName" onClose={onClose} />}
        />
        <SettingRow
          icon={Trophy}
          title={t('settings.details.sport')}
          subtitle={profile.sport ?? t('settings.notSet')}
          renderSheet={(onClose) => <DetailsSheet focusedField="sport" onClose={onClose} />}
        />
        <SettingRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[profile.locale]}
          renderSheet={(onClose) => <LanguageSheet onClose={onClose} />}
        />
        <SettingRow
          icon={KeyRound}
          title={t('auth.fields.password')}
          subtitle={t(profile.hasPassword ? 'settings.changePassword' : 'settings.notSet')}
          renderSheet={(onClose) => <PasswordSheet onClose={onClose} />}
        />
      </ListGroup>
    </>
  );
}
