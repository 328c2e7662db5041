export const accountHandlers = {
  getProfile: ({ records }) => records.profile,
  updateProfile: ({ records, body }) => Object.assign(records.profile, body),
  logOut: () => {},
};
