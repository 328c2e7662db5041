import SearchX from 'lucide-react-native/icons/search-x';

import { Button, EmptyState } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';

export function NoMatchState({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('club.noMatch.title')}
      message={t('club.noMatch.message')}
    >
      <Button isCompact variant="secondary" label={t('club.noMatch.clear')} onPress={onClear} />
    </EmptyState>
  );
}
