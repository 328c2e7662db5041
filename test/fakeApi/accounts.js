import { Refusal } from './refusal';

export const PASSWORD = 'correct horse';
export const MAGIC_TOKEN = 'valid-magic-token';

function buildSession({ id }) {
  return { token: `token-${id}`, user: { id } };
}

/** The fake has one account, `records.profile`, which PASSWORD and MAGIC_TOKEN open. */
export const accountHandlers = {
  signUp({ records, body: { email, displayName, locale } }) {
    return buildSession(Object.assign(records.profile, { email, displayName, locale }));
  },
  logIn({ records, body }) {
    if (body.email !== records.profile.email || body.password !== PASSWORD) {
      throw new Refusal(401, 'INVALID_CREDENTIALS');
    }
    return buildSession(records.profile);
  },
  logOut: () => {},
  requestMagicLink: () => {},
  verifyMagicLink({ records, body }) {
    if (body.token !== MAGIC_TOKEN) {
      throw new Refusal(400, 'MAGIC_LINK_INVALID');
    }
    records.profile.isCurrentPasswordRequired = false;
    return {
      ...buildSession(records.profile),
      wasPasswordRevoked: records.wasPasswordRevoked ?? false,
    };
  },
  setPassword({ records, body }) {
    if (records.profile.isCurrentPasswordRequired && body.currentPassword !== PASSWORD) {
      const reason = body.currentPassword ? 'WRONG_PASSWORD' : 'REQUIRED';
      throw new Refusal(400, 'VALIDATION_FAILED', { fieldErrors: { currentPassword: reason } });
    }
    Object.assign(records.profile, { hasPassword: true, isCurrentPasswordRequired: true });
  },
  getProfile: ({ records }) => records.profile,
  updateProfile: ({ records, body }) => Object.assign(records.profile, body),
  exportAccount: ({ records }) => ({ exportedAt: new Date(), profile: records.profile }),
  deleteAccount: () => {},
};
