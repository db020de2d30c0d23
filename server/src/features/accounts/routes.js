import { Router } from 'express';
import { deleteAccount } from './deleteAccount.js';
import { serializeUser } from './serializeUser.js';
import { setPassword } from './setPassword.js';

export function createAccountRouter(context) {
  const router = Router();

  router.get('/me', async ({ user }, response) => {
    response.json(await serializeUser(context, user));
  });

  router.delete('/me', async ({ user }, response) => {
    await deleteAccount(context, user.id);
    response.status(204).end();
  });

  router.put('/me/password', async ({ user, sessionToken, ip, body }, response) => {
    const updatedUser = await setPassword(context, { user, sessionToken, ipAddress: ip }, body);
    response.json(await serializeUser(context, updatedUser));
  });

  return router;
}
