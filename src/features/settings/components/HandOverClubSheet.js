import { useNavigation } from '@react-navigation/native';

import { AppText, Button, Sheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

/** A club always has a manager, so the manager's account cannot be deleted yet. */
export function HandOverClubSheet({ clubName, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openClubSettings() {
    onClose();
    navigation.navigate('ClubSettings');
  }

  return (
    <Sheet
      title={t('settings.handOver.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('settings.handOver.action')} onPress={openClubSettings} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <AppText color={colors.foregroundSecondary}>
        {t('settings.handOver.message', { club: clubName })}
      </AppText>
    </Sheet>
  );
}
