import { useMutation } from '@tanstack/react-query';

import { useHttp, useSession } from './session/SessionContext';

/** Returns a function that fetches every record about the user, without caching them. */
export function useFetchAccountExport() {
  const http = useHttp();
  return () => http.get('/me/export');
}

export function useDeleteAccount() {
  const { http, endSession, eraseUserData } = useSession();
  return useMutation({
    mutationFn: () => http.delete('/me'),
    onSuccess: () => Promise.all([endSession(), eraseUserData()]),
  });
}
