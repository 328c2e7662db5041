import Sunrise from 'lucide-react-native/icons/sunrise';

import { AppText, Button, Column, IconAvatar, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function DueCheckIn({ onStart }) {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Row gap="lg">
        <IconAvatar icon={Sunrise} size={64} />
        <Column fill gap="xs">
          <AppText variant="subheading">{t('today.due.title')}</AppText>
          <AppText variant="secondary">{t('today.due.message')}</AppText>
        </Column>
      </Row>
      <Button label={t('today.due.action')} onPress={onStart} />
    </Column>
  );
}
