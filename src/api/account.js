import { useMutation } from '@tanstack/react-query';

import { useHttp, useSession } from './session/SessionContext';

/** Resolves with every record about the user. It is a mutation so that the cache never holds them. */
export function useFetchAccountExport() {
  const http = useHttp();
  return useMutation({ mutationFn: () => http.get('/me/export') });
}

export function useDeleteAccount() {
  const { http, endSession, eraseUserData } = useSession();
  return useMutation({
    mutationFn: () => http.delete('/me'),
    onSuccess: () => Promise.all([endSession(), eraseUserData()]),
  });
}
