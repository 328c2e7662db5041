import { StyleSheet } from 'react-native';

import { AppText, Column, ListGroup, Row, SectionHeader, StatusBadge } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { capitalizeText } from '@/shared/utils/text';

const MAX_NOTE_COUNT = 3;

/** Shows nothing when none of `checkIns` (oldest first) has a note. */
export function RecentNotes({ checkIns, now }) {
  const { t, formatDayAndTime } = useTranslation();
  const annotatedCheckIns = checkIns
    .filter(({ note }) => note)
    .slice(-MAX_NOTE_COUNT)
    .reverse();
  if (annotatedCheckIns.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('squad.recentNotes')} />
      <ListGroup>
        {annotatedCheckIns.map(({ localDate, note, status, submittedAt }) => (
          <Row key={localDate} accessible gap="md" style={styles.note}>
            <Column fill gap="xs">
              <AppText>{note}</AppText>
              <AppText variant="caption">
                {capitalizeText(formatDayAndTime(submittedAt, now))}
              </AppText>
            </Column>
            <StatusBadge status={status} />
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: spacing.md },
});
