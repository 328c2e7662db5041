import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useHttp } from './session/SessionContext';

/** The `refetchInterval` of live screens. React Query pauses it in the background. */
export const LIVE_POLL_INTERVAL_MS = 20_000;

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * GETs `path` for the calling screen. It polls only while that screen is focused, and refetches
 * stale data when the screen regains focus. Other options go to `useQuery`.
 */
export function useScreenQuery({ path, params, ...options }) {
  const http = useHttp();
  const isFocused = useIsFocused();
  return useQuery({ queryFn: () => http.get(path, { params }), subscribed: isFocused, ...options });
}

/** `useScreenQuery` for a cursor-paged list. `data` is the first page with the items of all pages. */
export function usePagedScreenQuery({ path, params, ...options }) {
  const http = useHttp();
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => http.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: isFocused,
    ...options,
  });
}
