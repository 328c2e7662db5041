import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useWindowDimensions } from 'react-native';

import { ScrollScreen } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

import { ChoiceCard } from '../components/ChoiceCard';
import { Introduction } from '../components/Introduction';
import { OnboardingBar } from '../components/OnboardingBar';
import { SquadIllustration } from '../components/SquadIllustration';

/** On a shorter screen the illustration would push both choices out of view. */
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 700;

export function JoinOrCreateScreen({ navigation }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <ScrollScreen navBar={<OnboardingBar />}>
      {height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && <SquadIllustration />}
      <Introduction
        title={t('membership.welcome.title')}
        message={t('membership.welcome.message')}
      />
      <ChoiceCard
        icon={KeyRound}
        tone="accent"
        audience={t('membership.welcome.joinAudience')}
        title={t('membership.welcome.join')}
        message={t('membership.welcome.joinHint')}
        onPress={() => navigation.navigate('JoinClub')}
      />
      <ChoiceCard
        icon={ShieldPlus}
        tone="neutral"
        audience={t('membership.welcome.createAudience')}
        title={t('membership.welcome.create')}
        message={t('membership.welcome.createHint')}
        onPress={() => navigation.navigate('CreateClub')}
      />
    </ScrollScreen>
  );
}
