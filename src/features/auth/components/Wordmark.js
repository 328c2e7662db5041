import { AppText, Logo, Row } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function Wordmark({ style }) {
  const { t } = useTranslation();
  return (
    <Row style={style}>
      <Logo size={34} />
      <AppText variant="heading" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
    </Row>
  );
}
