import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Shirt from 'lucide-react-native/icons/shirt';

import { IconAvatar, ListGroup, ListRow } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

/** Where a pending request stands, and what follows for a member in `role`. */
export function RequestProgress({ role }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        leading={<IconAvatar icon={Check} tone="green" />}
        title={t('membership.progress.sent')}
        subtitle={t(`membership.progress.sentAs.${role}`)}
      />
      <ListRow
        leading={<IconAvatar icon={Hourglass} />}
        title={t('membership.progress.review')}
        subtitle={t('membership.progress.reviewHint')}
      />
      <ListRow
        leading={<IconAvatar icon={Shirt} tone="neutral" />}
        title={t('membership.progress.start')}
        subtitle={t(`membership.progress.startAs.${role}`)}
      />
    </ListGroup>
  );
}
