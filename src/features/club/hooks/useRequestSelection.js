import { useCallback, useState } from 'react';

import { toggleId } from '../utils/selection';

/** The selection of pending `members` for bulk activation. It counts only listed requests. */
export function useRequestSelection(members) {
  const [chosenIds, setChosenIds] = useState(null);
  const requestIds = members.filter(({ state }) => state === 'pending').map(({ id }) => id);
  const toggleRequest = useCallback((id) => setChosenIds((ids) => toggleId(ids, id)), []);

  return {
    isSelecting: chosenIds !== null,
    requestCount: requestIds.length,
    selectedIds: requestIds.filter((id) => chosenIds?.includes(id)),
    toggleRequest,
    selectNone: () => setChosenIds([]),
    selectAll: () => setChosenIds(requestIds),
    endSelection: () => setChosenIds(null),
  };
}
