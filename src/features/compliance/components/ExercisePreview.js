import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Badge,
  Button,
  IconAvatar,
  ListGroup,
  ListRow,
  Notice,
  Row,
  Sheet,
} from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { getExerciseIcon } from '@/shared/utils/exercise';
import { joinDetails } from '@/shared/utils/text';

function ExerciseSheet({ batch, origin, onClose }) {
  const { t, formatDose } = useTranslation();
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
      <AppText variant="caption">{origin}</AppText>
    </Sheet>
  );
}

/** A row that opens the content that the athletes received. */
export function ExercisePreview({ batch, now }) {
  const { t, formatDose, formatDayAndTime } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const summary = joinDetails(
    batch.steps.length > 0 && t('compliance.exercise.stepCount', { count: batch.steps.length }),
    formatDose(batch),
    batch.videoUrl && t('compliance.exercise.video'),
  );
  const origin = t('compliance.exercise.origin', {
    name: batch.coachName ?? t('common.formerCoach'),
    time: formatDayAndTime(batch.createdAt, now),
  });

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconAvatar icon={getExerciseIcon(batch)} />}
          title={t('compliance.exercise.view')}
          subtitle={summary}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && <ExerciseSheet batch={batch} origin={origin} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  stepNumber: { minWidth: 20 },
  stepText: { flex: 1 },
});
