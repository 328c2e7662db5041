import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { useController } from 'react-hook-form';

import { useClubDate } from '@/api/useClubDate';
import { SyncNotice } from '@/features/sync';
import {
  FieldError,
  IconAvatar,
  ListGroup,
  ListRow,
  Notice,
  QueryFallback,
  SectionHeader,
  SegmentedControl,
  SkeletonRows,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { playSelectionHaptic } from '@/shared/utils/haptics';

import { toggleId } from '../utils/recipients';
import { AthletePicker } from './AthletePicker';
import { TeamField } from './TeamField';

function SquadContent({ recipients, onChange, onToggle }) {
  const { t } = useTranslation();
  const { team, isWholeTeam, recipientIds, squadQuery } = recipients;
  const { isOutdated } = useClubDate(squadQuery);
  const athletes = squadQuery.data?.items;

  if (athletes?.length === 0) {
    return (
      <Notice
        icon={Users}
        title={t('taskAssignment.recipients.emptyTeam.title')}
        message={t('taskAssignment.recipients.emptyTeam.message')}
      />
    );
  }
  // The server resolves the whole team, so that choice does not wait for the squad.
  if (isWholeTeam) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconAvatar icon={Users} />}
          title={team.name}
          subtitle={t('taskAssignment.recipients.wholeTeamHint')}
        />
      </ListGroup>
    );
  }
  if (!athletes) {
    return <QueryFallback query={squadQuery} skeleton={<SkeletonRows count={3} />} />;
  }
  return (
    <>
      <SyncNotice query={squadQuery} />
      <AthletePicker
        key={team.id}
        athletes={athletes}
        athleteIds={recipientIds}
        isStatusOutdated={isOutdated}
        onChange={onChange}
        onToggle={onToggle}
      />
    </>
  );
}

/** Who gets the task. `recipients` is the result of `useRecipients`. */
export function RecipientSection({ form, recipients }) {
  const { t } = useTranslation();
  const { team, teams, isWholeTeam, recipientIds } = recipients;
  const { fieldState } = useController({
    control: form.control,
    name: 'athleteIds',
    rules: { validate: () => recipientIds?.length !== 0 || t('errors.fields.NO_RECIPIENTS') },
  });

  const changeValue = useCallback(
    (name, value) => {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors('athleteIds');
    },
    [form],
  );

  const toggleAthlete = useCallback(
    (athleteId) => {
      playSelectionHaptic();
      changeValue('athleteIds', toggleId(form.getValues('athleteIds'), athleteId));
    },
    [form, changeValue],
  );

  return (
    <>
      <SectionHeader title={t('taskAssignment.recipients.title')}>
        <TeamField team={team} teams={teams} onChange={(id) => changeValue('teamId', id)} />
      </SectionHeader>
      <SegmentedControl
        options={[
          { value: true, label: t('taskAssignment.recipients.wholeTeam') },
          { value: false, label: t('taskAssignment.recipients.chooseAthletes') },
        ]}
        value={isWholeTeam}
        onChange={(value) => changeValue('isWholeTeam', value)}
      />
      <FieldError message={fieldState.error?.message} />
      <SquadContent
        recipients={recipients}
        onChange={(athleteIds) => changeValue('athleteIds', athleteIds)}
        onToggle={toggleAthlete}
      />
    </>
  );
}
