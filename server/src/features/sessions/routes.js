import { Router } from 'express';
import { serializeUser } from '../accounts/serializeUser.js';
import { requestSignInCode, verifyCredentials } from './service.js';
import { createSessionToken, revokeSession } from './tokens.js';

export function createSessionRouter(context) {
  const router = Router();

  router.post('/sign-in-codes', async ({ body, ip }, response) => {
    await requestSignInCode(context, { email: body.email, ipAddress: ip });
    response.status(204).end();
  });

  router.post('/sessions', async ({ body, ip }, response) => {
    const user = await verifyCredentials(context, { ...body, ipAddress: ip });
    const token = await createSessionToken(context, user.id, body.code ? 'code' : 'password');
    response.status(201).json({ token, user: await serializeUser(context, user) });
  });

  router.delete('/sessions/current', async ({ sessionToken }, response) => {
    await revokeSession(context, sessionToken);
    response.status(204).end();
  });

  return router;
}
