import { deleteAccount } from './deletion.js';
import { exportAccount } from './export.js';
import { findProfile, updateProfile } from './queries.js';

export function addAccountRoutes(router, { pool, clock, pushGateway }) {
  router.get('/me', async ({ caller }, response) => {
    response.json(await findProfile(pool, caller, clock.now()));
  });

  router.patch('/me', async ({ caller, body }, response) => {
    await updateProfile(pool, caller.id, body);
    response.json(await findProfile(pool, caller, clock.now()));
  });

  router.delete('/me', async ({ caller }, response) => {
    await deleteAccount(pool, caller, clock.now());
    response.sendStatus(204);
  });

  router.get('/me/export', async ({ caller }, response) => {
    response.json(await exportAccount(pool, caller.id, clock.now()));
  });

  router.put('/me/push-token', async ({ caller, body }, response) => {
    await pushGateway.registerToken(caller.id, body.token, body.platform);
    response.sendStatus(204);
  });
}
