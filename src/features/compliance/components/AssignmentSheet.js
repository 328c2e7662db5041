import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';

import { useNudgeAthletes, useSetExcuse } from '@/api/taskBatches';
import { ActionRow, AppText, Column, ErrorNotice, Notice, Sheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { joinDetails } from '@/shared/utils/text';

import { useSheetFeedback } from '../hooks/useSheetFeedback';
import { getAssignmentGroup, isOutstandingGroup } from '../utils/taskProgress';
import { describeAssignment, describeNudgeFailure } from '../utils/taskTexts';
import { SkipNotice } from './SkipNotice';

/** What the coach can do about one athlete's `assignment` of `batch`. */
export function AssignmentSheet({ batch, assignment, now, onClose }) {
  const translator = useTranslation();
  const { t, describeError } = translator;
  const navigation = useNavigation();
  const { reportSuccess, reportFailure } = useSheetFeedback(onClose);
  const nudgeMutation = useNudgeAthletes(batch.id);
  const excuseMutation = useSetExcuse(assignment.id);
  const { athleteId, displayName } = assignment;
  const group = getAssignmentGroup(assignment, batch, now);
  const isExcused = group === 'excused';
  const canChangeExcuse = isOutstandingGroup(group) || (isExcused && !batch.withdrawnAt);
  const skipReason = nudgeMutation.data?.skipped[0]?.reason;

  function reportNudgeResult({ sentCount, skipped }) {
    if (skipped.length > 0) {
      reportFailure(t(`compliance.nudge.reasons.${skipped[0].reason}`));
    } else {
      reportSuccess(t('compliance.nudge.sent', { count: sentCount }));
    }
  }

  function nudgeAthlete() {
    nudgeMutation
      .mutateAsync({ athleteId })
      .then(reportNudgeResult, (error) => reportFailure(describeNudgeFailure(error, translator)));
  }

  function toggleExcuse() {
    const successKey = isExcused ? 'compliance.excuse.reversed' : 'compliance.excuse.granted';
    excuseMutation.mutateAsync(!isExcused).then(
      () => reportSuccess(t(successKey, { name: displayName })),
      (error) => reportFailure(describeError(error)),
    );
  }

  function openAthlete() {
    onClose();
    navigation.navigate('AthleteDetail', { athleteId, displayName });
  }

  return (
    <Sheet title={displayName} onClose={onClose}>
      <AppText color={colors.foregroundSecondary}>
        {joinDetails(
          t(assignment.isLate ? 'compliance.assignment.late' : `compliance.groups.${group}`),
          describeAssignment({ assignment, group, now }, translator),
        )}
      </AppText>
      {skipReason && <SkipNotice reason={skipReason} message={t('compliance.nudge.none')} />}
      {nudgeMutation.error && (
        <Notice
          role="alert"
          tone="red"
          icon={CircleAlert}
          title={describeNudgeFailure(nudgeMutation.error, translator)}
        />
      )}
      <ErrorNotice error={excuseMutation.error} />
      <Column>
        {isOutstandingGroup(group) && (
          <ActionRow
            icon={BellRing}
            title={t('compliance.nudge.one')}
            subtitle={t('compliance.nudge.oneHint')}
            isLoading={nudgeMutation.isPending}
            onPress={nudgeAthlete}
          />
        )}
        {canChangeExcuse && (
          <ActionRow
            icon={isExcused ? Undo2 : UserMinus}
            title={t(isExcused ? 'compliance.excuse.reverse' : 'compliance.excuse.grant')}
            subtitle={t(
              isExcused ? 'compliance.excuse.reverseHint' : 'compliance.excuse.grantHint',
            )}
            isLoading={excuseMutation.isPending}
            onPress={toggleExcuse}
          />
        )}
        <ActionRow
          icon={User}
          title={t('compliance.assignment.openAthlete')}
          subtitle={t('compliance.assignment.openAthleteHint')}
          onPress={openAthlete}
        />
      </Column>
    </Sheet>
  );
}
