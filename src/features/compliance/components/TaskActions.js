import BellRing from 'lucide-react-native/icons/bell-ring';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, useToast } from '@/shared/components';
import { useAdapters } from '@/shared/hooks/useAdapters';
import { useTranslation } from '@/shared/i18n';

import { useNudge } from '../hooks/useNudge';
import { useSendAgain } from '../hooks/useSendAgain';
import { countOutstanding } from '../utils/taskProgress';
import { formatReminder } from '../utils/taskTexts';
import { NudgeResultSheet } from './NudgeResultSheet';

/** The footer of a task: reminders while athletes still have to do it, else "Send again". */
export function TaskActions({ batch, now }) {
  const translator = useTranslation();
  const { t } = translator;
  const { sharing } = useAdapters();
  const toast = useToast();
  const sendAgain = useSendAgain(batch);
  const { sendNudge, isSending, partialResult, dismissResult } = useNudge(batch.id);
  const outstandingCount = countOutstanding(batch);

  function shareReminder() {
    sharing
      .shareText(formatReminder(batch, now, translator))
      .catch(() => toast.showError(t('compliance.reminder.failed')));
  }

  if (outstandingCount === 0) {
    return <Button icon={Repeat} label={t('compliance.sendAgain')} onPress={sendAgain} />;
  }

  return (
    <Row>
      <IconButton
        isLarge
        icon={Share2}
        label={t('compliance.reminder.share')}
        onPress={shareReminder}
      />
      <Button
        icon={BellRing}
        label={t('compliance.nudge.all', { count: outstandingCount })}
        isLoading={isSending}
        onPress={sendNudge}
        style={styles.nudgeButton}
      />
      {partialResult && <NudgeResultSheet result={partialResult} onClose={dismissResult} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  nudgeButton: { flex: 1 },
});
