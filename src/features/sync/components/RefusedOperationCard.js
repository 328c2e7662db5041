import { useState } from 'react';

import { useOperationQueue } from '@/api/offlineQueue/useOperations';
import { AppText, Button, Card, Column, ConfirmSheet, Row, useToast } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';
import { capitalizeText } from '@/shared/utils/text';

export function RefusedOperationCard({ operation, now }) {
  const { t, describeError, formatDayAndTime } = useTranslation();
  const queue = useOperationQueue();
  const { showError } = useToast();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { operationId, type, payload, occurredAt, errorCode } = operation;

  function retryOperation() {
    queue.retryOperation(operationId).catch((error) => showError(describeError(error)));
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="rowTitle">
          {t(`sync.operations.${type}`, { title: payload.title })}
        </AppText>
        <AppText variant="secondary">{capitalizeText(formatDayAndTime(occurredAt, now))}</AppText>
      </Column>
      <AppText color={colors.statusRed}>{describeError({ code: errorCode })}</AppText>
      <Row wrap>
        <Button isCompact variant="secondary" label={t('common.retry')} onPress={retryOperation} />
        <Button
          isCompact
          variant="secondary"
          label={t('sync.notSent.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Row>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('sync.notSent.discardTitle')}
          message={t('sync.notSent.discardMessage')}
          confirmLabel={t('sync.notSent.discard')}
          onConfirm={() => queue.discardOperation(operationId)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}
