import { useProfile } from '@/api/profile';
import { usePreference } from '@/api/session/usePreference';

/**
 * `isLinked` says that this user tapped Connect on this phone while in their current club. Android's
 * permission belongs to the phone, and the consent names one club's coaches, so neither carries over
 * to another account or club. `cursors` hold the time of the last acknowledged sync by metric type.
 */
export function useHealthLink() {
  const clubId = useProfile().membership.club.id;
  const [link, saveLink] = usePreference('healthLink');
  const isLinked = link?.clubId === clubId;
  return {
    isLinked,
    cursors: isLinked ? link.cursors : {},
    createLink: () => saveLink({ clubId, cursors: {} }),
    saveCursors: (cursors) => saveLink({ clubId, cursors }),
  };
}
