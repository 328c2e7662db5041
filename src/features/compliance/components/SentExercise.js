import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExerciseRow } from '@/features/templates';
import { AppText, Badge, Button, ListGroup, Notice, Row, Sheet } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

function ExerciseSheet({ batch, now, onClose }) {
  const { t, formatDose, formatDayAndTime } = useTranslation();
  const { links } = useAdapters();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const dose = formatDose(batch);

  const videoButton = batch.videoUrl && (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={t('compliance.exercise.openVideo')}
      onPress={() => links.openUrl(batch.videoUrl).catch(() => setHasLinkFailed(true))}
    />
  );

  return (
    <Sheet title={batch.title} footer={videoButton} onClose={onClose}>
      {hasLinkFailed && (
        <Notice
          role="alert"
          tone="red"
          icon={CircleAlert}
          title={t('compliance.exercise.videoFailed')}
        />
      )}
      {Boolean(dose) && (
        <Row>
          <Badge tone="accent" label={dose} />
        </Row>
      )}
      {Boolean(batch.description) && (
        <AppText color={colors.foregroundSecondary}>{batch.description}</AppText>
      )}
      {batch.steps.map((step, index) => (
        <Row key={index} style={styles.step}>
          <AppText variant="numberSmall" color={colors.accent} style={styles.stepNumber}>
            {index + 1}
          </AppText>
          <AppText style={styles.stepText}>{step}</AppText>
        </Row>
      ))}
      <AppText variant="caption">
        {t('compliance.exercise.origin', {
          name: batch.coachName ?? t('common.formerCoach'),
          time: formatDayAndTime(batch.createdAt, now),
        })}
      </AppText>
    </Sheet>
  );
}

function hasContent({ description, videoUrl, steps, sets, reps, durationSec }) {
  return [description, videoUrl, steps.length, sets, reps, durationSec].some(Boolean);
}

/** A row that opens the content that the athletes received; nothing for a task with only a title. */
export function SentExercise({ batch, now }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!hasContent(batch)) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ExerciseRow
          exercise={batch}
          title={t('compliance.exercise.view')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && <ExerciseSheet batch={batch} now={now} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepNumber: { minWidth: 20 },
  stepText: { flex: 1 },
});
