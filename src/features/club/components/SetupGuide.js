import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import Shirt from 'lucide-react-native/icons/shirt';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useEffect } from 'react';

import { usePreference } from '@/api/session/usePreference';
import { IconAvatar, ListGroup, ListRow, SectionHeader, TextButton } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { useIsCoaching } from '../hooks/useManagerNavigation';
import { useShareClub } from '../hooks/useShareClub';
import { listSetupSteps } from '../utils/setupSteps';

const STEP_ICONS = {
  shareCode: Share2,
  createTeam: Shirt,
  placeAthletes: UserPlus,
  placeCoach: ClipboardList,
};

function StepRow({ name, isDone, onPress }) {
  const { t } = useTranslation();
  const title = t(`club.setup.${name}.title`);
  return isDone ? (
    <ListRow
      accessible
      aria-label={t('club.setup.doneLabel', { title })}
      leading={<IconAvatar icon={Check} tone="green" />}
      title={title}
      titleColor={colors.foregroundSecondary}
    />
  ) : (
    <ListRow
      leading={<IconAvatar icon={STEP_ICONS[name]} />}
      title={title}
      subtitle={t(`club.setup.${name}.hint`)}
      onPress={onPress}
    />
  );
}

/**
 * Leads a new club to its first task. A manager who does not coach cannot see tasks, so the guide
 * stays on the phone that followed it until the manager hides it or goes on to send the task.
 */
export function SetupGuide({ club }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCoaching = useIsCoaching();
  const shareClub = useShareClub(club);
  const [guidedClubId, saveGuidedClubId] = usePreference('guidedClubId');
  const steps = listSetupSteps(club.counts);
  const isReady = steps.every(({ isDone }) => isDone);

  useEffect(() => {
    if (!isReady) {
      saveGuidedClubId(club.id);
    }
  }, [isReady, club.id, saveGuidedClubId]);

  if (isReady && guidedClubId !== club.id) {
    return null;
  }

  const actionsByStep = {
    shareCode: shareClub,
    createTeam: () => navigation.navigate('Teams'),
    placeAthletes: () =>
      navigation.navigate('Members', { group: club.counts.athletes > 0 ? 'athletes' : 'pending' }),
    placeCoach: () => navigation.navigate('Teams'),
  };

  function openFirstTask() {
    saveGuidedClubId(null);
    navigation.navigate('AssignTask');
  }

  return (
    <>
      <SectionHeader title={t('club.setup.title')}>
        {isReady && (
          <TextButton label={t('club.setup.hide')} onPress={() => saveGuidedClubId(null)} />
        )}
      </SectionHeader>
      <ListGroup>
        {steps.map((step) => (
          <StepRow key={step.name} {...step} onPress={actionsByStep[step.name]} />
        ))}
        <ListRow
          leading={<IconAvatar icon={Send} tone={isReady ? 'accent' : 'neutral'} />}
          title={t(`club.setup.firstTask.${isCoaching ? 'titleForCoach' : 'title'}`)}
          subtitle={t(`club.setup.firstTask.${isCoaching ? 'hintForCoach' : 'hint'}`)}
          onPress={isReady && isCoaching ? openFirstTask : undefined}
        />
      </ListGroup>
    </>
  );
}
