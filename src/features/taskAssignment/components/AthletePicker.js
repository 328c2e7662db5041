import { memo, useState } from 'react';

import {
  AppText,
  Button,
  Chip,
  ChoiceRow,
  Row,
  SearchField,
  StatusBadge,
} from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { joinDetails, matchesSearch } from '@/shared/utils/text';

import { listRedAndAmberIds, pinAthletes } from '../utils/recipients';
import { IncrementalList } from './IncrementalList';

const INITIAL_ROW_COUNT = 6;
const MIN_SEARCHABLE_COUNT = 12;

const AthleteRow = memo(function AthleteRow({ athlete, isChosen, isStatusOutdated, onToggle }) {
  return (
    <ChoiceRow
      title={athlete.displayName}
      isChecked={isChosen}
      trailing={!isStatusOutdated && <StatusBadge status={athlete.status} />}
      onPress={() => onToggle(athlete.athleteId)}
    />
  );
});

function QuickChoices({ redAndAmberIds, chosenIds, onChange }) {
  const { t } = useTranslation();
  const isRedAndAmberChosen =
    chosenIds.size === redAndAmberIds.length && redAndAmberIds.every((id) => chosenIds.has(id));

  // "Clear" is always shown, so that the rows below do not move when the first athlete is chosen.
  return (
    <Row wrap>
      {redAndAmberIds.length > 0 && (
        <Chip
          role="checkbox"
          label={joinDetails(t('taskAssignment.recipients.redAndAmber'), redAndAmberIds.length)}
          isSelected={isRedAndAmberChosen}
          onPress={() => onChange(isRedAndAmberChosen ? [] : redAndAmberIds)}
        />
      )}
      <Button
        isCompact
        variant="secondary"
        label={t('taskAssignment.recipients.clear')}
        disabled={chosenIds.size === 0}
        onPress={() => onChange([])}
      />
    </Row>
  );
}

/** `onToggle(athleteId)` must keep its identity, so that choosing one athlete renders one row. */
export function AthletePicker({ athletes, athleteIds, isStatusOutdated, onChange, onToggle }) {
  const { t } = useTranslation();
  const chosenIds = new Set(athleteIds);
  const [search, setSearch] = useState('');
  // Chosen athletes move to the top only when the list changes anyway, never under a finger.
  const [pinnedIds, setPinnedIds] = useState(chosenIds);
  const matches = pinAthletes(athletes, pinnedIds).filter(({ displayName }) =>
    matchesSearch(displayName, search),
  );

  function changeSearch(text) {
    setSearch(text);
    setPinnedIds(chosenIds);
  }

  function replaceChoice(nextIds) {
    onChange(nextIds);
    setSearch('');
    setPinnedIds(new Set(nextIds));
  }

  return (
    <>
      <QuickChoices
        redAndAmberIds={isStatusOutdated ? [] : listRedAndAmberIds(athletes)}
        chosenIds={chosenIds}
        onChange={replaceChoice}
      />
      {(athletes.length >= MIN_SEARCHABLE_COUNT || search !== '') && (
        <SearchField
          label={t('taskAssignment.recipients.search')}
          value={search}
          onChangeText={changeSearch}
        />
      )}
      <IncrementalList
        items={matches}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={(athlete) => (
          <AthleteRow
            key={athlete.athleteId}
            athlete={athlete}
            isChosen={chosenIds.has(athlete.athleteId)}
            isStatusOutdated={isStatusOutdated}
            onToggle={onToggle}
          />
        )}
      />
      {matches.length === 0 && (
        <AppText variant="secondary" align="center">
          {t('taskAssignment.recipients.noMatch')}
        </AppText>
      )}
    </>
  );
}
