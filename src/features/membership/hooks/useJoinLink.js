import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useProfile } from '@/api/profile';
import { useToast } from '@/shared/components';
import { useIncomingLink } from '@/shared/hooks/useIncomingLink';
import { useTranslation } from '@/shared/i18n';

/**
 * Opens JoinClub with the code of a join link, also of one that arrived before sign-up. Call it above
 * the navigator, whose mount effect would overwrite a navigation from the mount of its first screen.
 */
export function useJoinLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { joinCode, clearJoinCode } = useIncomingLink();
  const { membership } = useProfile();

  useEffect(() => {
    if (!joinCode) {
      return;
    }
    clearJoinCode();
    if (membership?.state === 'active') {
      toast.showError(t('membership.status.alreadyMember', { club: membership.club.name }));
    } else if (membership?.state === 'pending') {
      toast.showError(t('membership.status.cancelFirst'));
    } else {
      navigation.navigate('JoinClub', { code: joinCode });
    }
  }, [joinCode, clearJoinCode, membership, navigation, toast, t]);
}
