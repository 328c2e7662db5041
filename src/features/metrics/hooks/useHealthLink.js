import { usePreference } from '@/api/session/usePreference';

/**
 * `[isLinked, saveIsLinked]`: whether this user tapped Connect on this phone. Android's permission
 * belongs to the phone, so it does not show that the signed-in user agreed.
 */
export function useHealthLink() {
  return usePreference('isHealthSourceLinked');
}
