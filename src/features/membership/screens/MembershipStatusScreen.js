import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserX from 'lucide-react-native/icons/user-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '@/api/connectivity';
import { useProfile, useRefreshProfile } from '@/api/profile';
import { ActionRow, EmptyState, ListGroup, Notice, ScrollScreen } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { CancelRequestButton } from '../components/CancelRequestButton';
import { OnboardingBar } from '../components/OnboardingBar';
import { RequestProgress } from '../components/RequestProgress';

const APPEARANCE_BY_STATE = {
  pending: { icon: Hourglass, tone: 'accent' },
  rejected: { icon: UserX, tone: 'red' },
  deactivated: { icon: CirclePause, tone: 'amber' },
};

function OtherClubActions({ navigation }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ActionRow
        icon={KeyRound}
        title={t('membership.status.enterAnotherCode')}
        subtitle={t('membership.status.enterAnotherCodeHint')}
        onPress={() => navigation.navigate('JoinClub')}
      />
      <ActionRow
        icon={ShieldPlus}
        title={t('membership.welcome.create')}
        subtitle={t('membership.status.createHint')}
        onPress={() => navigation.navigate('CreateClub')}
      />
    </ListGroup>
  );
}

/** For a membership that is not active. The root navigator's poll of the profile moves it on. */
export function MembershipStatusScreen({ navigation }) {
  const { t } = useTranslation();
  const { state, role, club } = useProfile().membership;
  const refreshProfile = useRefreshProfile();
  const isOnline = useIsOnline();
  const isPending = state === 'pending';

  return (
    <ScrollScreen
      navBar={<OnboardingBar />}
      footer={isPending && <CancelRequestButton clubName={club.name} />}
      onRefresh={refreshProfile}
    >
      {!isOnline && (
        <Notice icon={WifiOff} title={t('sync.offline')} message={t('membership.status.offline')} />
      )}
      <EmptyState
        {...APPEARANCE_BY_STATE[state]}
        title={t(`membership.status.${state}.title`)}
        message={t(`membership.status.${state}.message`, { club: club.name })}
      />
      {isPending ? <RequestProgress role={role} /> : <OtherClubActions navigation={navigation} />}
    </ScrollScreen>
  );
}
