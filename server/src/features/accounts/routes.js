import { Router } from 'express';
import { serializeUser } from './serializeUser.js';
import { setPassword } from './setPassword.js';

export function createAccountRouter(context) {
  const router = Router();

  router.get('/me', async ({ user }, response) => {
    response.json(await serializeUser(context, user));
  });

  router.put('/me/password', async ({ user, sessionToken, ip, body }, response) => {
    const updatedUser = await setPassword(context, { user, sessionToken, ipAddress: ip }, body);
    response.json(await serializeUser(context, updatedUser));
  });

  return router;
}
