import { findProfile, updateProfile } from './queries.js';

export function addAccountRoutes(router, { pool, clock }) {
  router.get('/me', async ({ caller }, response) => {
    response.json(await findProfile(pool, caller, clock.now()));
  });

  router.patch('/me', async ({ caller, body }, response) => {
    await updateProfile(pool, caller.id, body);
    response.json(await findProfile(pool, caller, clock.now()));
  });
}
