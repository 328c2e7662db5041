import { SearchField } from '@/shared/components';
import { useTranslation } from '@/shared/i18n';
import { INPUT_LIMITS } from '@/shared/utils/inputLimits';

/** `search` is the result of `useMemberSearch`. */
export function MemberSearchField({ search }) {
  const { t } = useTranslation();
  return (
    <SearchField
      label={t('club.members.search')}
      maxLength={INPUT_LIMITS.name}
      value={search.searchText}
      onChangeText={search.setSearchText}
    />
  );
}
