import argon2 from 'argon2';

import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/errors.js';
import { findCredentials, insertUser } from './queries.js';
import { createSession, deleteSession } from './sessions.js';

export function addPublicAuthRoutes(router, { pool, clock }) {
  router.post('/auth/signup', async ({ body }, response) => {
    const { password, displayName, locale = 'en' } = body;
    const email = body.email.toLowerCase();
    const passwordHash = await argon2.hash(password);
    const now = clock.now();
    const session = await runInTransaction(pool, async (client) => {
      const user = await insertUser(client, { email, passwordHash, displayName, locale, now });
      if (!user) {
        throw new ApiError('EMAIL_TAKEN');
      }
      return { token: await createSession(client, user.id, now), user };
    });
    response.status(201).json(session);
  });

  router.post('/auth/login', async ({ body }, response) => {
    const user = await findCredentials(pool, body.email.toLowerCase());
    if (!user?.passwordHash || !(await argon2.verify(user.passwordHash, body.password))) {
      throw new ApiError('INVALID_CREDENTIALS');
    }
    const token = await createSession(pool, user.id, clock.now());
    response.json({ token, user: { id: user.id } });
  });
}

export function addAuthRoutes(router, { pool }) {
  router.post('/auth/logout', async ({ caller }, response) => {
    await deleteSession(pool, caller.tokenHash);
    response.sendStatus(204);
  });
}
