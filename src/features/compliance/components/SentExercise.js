import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';

import { ExercisePreview, ExerciseRow } from '@/features/templates';
import { AppText, Button, ListGroup, Notice, Sheet } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';

function ExerciseSheet({ batch, now, onClose }) {
  const { t, formatDayAndTime } = useTranslation();
  const { links } = useAdapters();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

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
      <ExercisePreview exercise={batch} />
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
