import { useEffect, useState } from 'react';

import { useMembershipsQuery } from '@/api/memberships';

const SEARCH_DEBOUNCE_MS = 250;

/** Lists the members of `group` that match `searchText`, once typing has paused. */
export function useMemberSearch(group) {
  const [searchText, setSearchText] = useState('');
  const [appliedSearch, setAppliedSearch] = useState('');

  useEffect(() => {
    const normalizedSearch = searchText.trim().replace(/\s+/g, ' ');
    const timer = setTimeout(() => setAppliedSearch(normalizedSearch), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const query = useMembershipsQuery(group, appliedSearch);
  return { query, searchText, setSearchText, isFiltered: appliedSearch !== '' };
}
