import { useMutation } from '@tanstack/react-query';

import { useRefreshProfile } from './profile';
import { useHttp, useSession } from './session/SessionContext';

function useSessionMutation(path) {
  const { http, startSession } = useSession();
  return useMutation({
    mutationFn: (body) => http.post(path, body),
    onSuccess: (session) => startSession(session),
  });
}

/** Takes `{ email, password }`. */
export function useSignIn() {
  return useSessionMutation('/auth/login');
}

/** Takes `{ email, password, displayName, locale }`. */
export function useSignUp() {
  return useSessionMutation('/auth/signup');
}

/** Takes `{ email, locale }`. */
export function useRequestMagicLink() {
  const http = useHttp();
  return useMutation({ mutationFn: (body) => http.post('/auth/magic', body) });
}

/**
 * Returns a function that revokes the current token without waiting for the server. When the
 * request fails, the token is still removed from the phone, and it expires on the server.
 */
function useRevokeToken() {
  const http = useHttp();
  return useMutation({ mutationFn: () => http.post('/auth/logout') }).mutate;
}

/** Takes the link's token. A signed-in user's session is replaced only when the link is valid. */
export function useVerifyMagicLink({ onSignedIn }) {
  const { http, userId, startSession } = useSession();
  const revokeToken = useRevokeToken();
  return useMutation({
    mutationFn: (token) => http.post('/auth/magic/verify', { token }),
    async onSuccess({ wasPasswordRevoked, ...session }) {
      if (userId) {
        revokeToken();
      }
      await startSession(session, { magicSignIn: { wasPasswordRevoked } });
      onSignedIn();
    },
  });
}

/** Returns a function that signs out, offline too. */
export function useSignOut() {
  const { endSession } = useSession();
  const revokeToken = useRevokeToken();
  return () => {
    revokeToken();
    return endSession();
  };
}

/** Takes `{ password, currentPassword }`. */
export function useSetPassword() {
  const http = useHttp();
  const refreshProfile = useRefreshProfile();
  return useMutation({
    mutationFn: (body) => http.put('/me/password', body),
    // A refusal can also mean that the cached `isCurrentPasswordRequired` is out of date.
    onSettled() {
      refreshProfile();
    },
  });
}
