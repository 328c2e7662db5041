/**
 * The version in a key is that of its value's format. Released formats must stay readable: a new
 * format takes a new key and a tested migration from the old one.
 */
export const storageKeys = {
  session: 'fettle:session:v1',
  getOperationQueueKey: (userId) => `fettle:operations:v1:${userId}`,
  getPreferencesKey: (userId) => `fettle:preferences:v1:${userId}`,
  getQueryCacheKey: (userId) => `fettle:cache:v1:${userId}`,
};
