import { useMutation } from '@tanstack/react-query';

import { useHttp } from './session/SessionContext';

/** `getPushToken` resolves with `{ token, platform }`, or with null when the OS provides none. */
export function useRegisterPushToken(getPushToken) {
  const http = useHttp();
  return useMutation({
    async mutationFn() {
      const pushToken = await getPushToken();
      if (pushToken) {
        await http.put('/me/push-token', pushToken);
      }
    },
  });
}
