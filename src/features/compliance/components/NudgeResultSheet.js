import { AppText, Button, Sheet } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { colors } from '@/shared/theme';

import { SKIP_REASONS, SkipNotice } from './SkipNotice';

/** Says who a nudge did not reach, and why. `result` is a NudgeResult. */
export function NudgeResultSheet({ result: { sentCount, skipped }, onClose }) {
  const { t, formatList } = useTranslation();
  const title =
    sentCount > 0 ? t('compliance.nudge.sent', { count: sentCount }) : t('compliance.nudge.none');

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
    >
      <AppText color={colors.foregroundSecondary}>
        {t('compliance.nudge.skipped', { count: skipped.length })}
      </AppText>
      {SKIP_REASONS.map((reason) => {
        const names = skipped
          .filter((item) => item.reason === reason)
          .map((item) => item.displayName);
        return (
          names.length > 0 && (
            <SkipNotice key={reason} reason={reason} message={formatList(names)} />
          )
        );
      })}
    </Sheet>
  );
}
