import {
  PASSWORD_MAX_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@respruce/rules';
import { Router } from 'express';
import { z } from 'zod';
import { requestSignInCode, verifyCredentials } from '../../features/sessions/service.js';
import { fields } from '../forms/fields.js';
import { buildFailedForm, parseForm } from '../forms/submitForm.js';
import { getQueryText } from '../lists/filters.js';
import { endStaffSession, redirectWithSession, startStaffSession } from '../sessions.js';

const HOME_PATH = '/admin/';
const NO_PASSWORD_MESSAGE = 'Enter your password, or ask for a code below.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`;

const CODE_REQUEST_SCHEMA = z.object({ email: fields.email() });

const PASSWORD_SCHEMA = CODE_REQUEST_SCHEMA.extend({
  password: z
    .string(NO_PASSWORD_MESSAGE)
    .min(1, NO_PASSWORD_MESSAGE)
    .max(PASSWORD_MAX_LENGTH, 'That is too long to be your password.'),
});

const CODE_SCHEMA = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE),
});

function renderCodePage(request, response, form) {
  response.render('sign-in/code', {
    form,
    email: request.session.codeRecipient,
    codeLength: SIGN_IN_CODE_LENGTH,
    lifetimeMinutes: SIGN_IN_CODE_LIFETIME_MINUTES,
  });
}

function requireCodeRecipient(request, response, next) {
  if (request.session.codeRecipient) next();
  else response.redirect(303, '/admin/sign-in');
}

export function createSignInRouter(context) {
  const router = Router();

  async function signIn(request, credentials) {
    const { returnPath = HOME_PATH } = request.session;
    const user = await verifyCredentials(context, { ...credentials, ipAddress: request.ip });
    await startStaffSession(context, request, user);
    await redirectWithSession(request, returnPath);
  }

  router.get('/sign-in', (request, response) => {
    const returnPath = getQueryText(request, 'returnPath');
    if (returnPath.startsWith(HOME_PATH)) request.session.returnPath = returnPath;
    response.render('sign-in/signIn', {
      form: { values: { email: request.session.codeRecipient } },
    });
  });

  router.post('/sign-in', async (request, response) => {
    try {
      await signIn(request, parseForm(request, PASSWORD_SCHEMA));
    } catch (error) {
      response.render('sign-in/signIn', { form: buildFailedForm(request, error) });
    }
  });

  router.post('/sign-in/code-request', async (request, response) => {
    try {
      const { email } = parseForm(request, CODE_REQUEST_SCHEMA);
      await requestSignInCode(context, { email, ipAddress: request.ip });
      request.session.codeRecipient = email;
      await redirectWithSession(request, '/admin/sign-in/code');
    } catch (error) {
      response.render('sign-in/signIn', { form: buildFailedForm(request, error) });
    }
  });

  router.get('/sign-in/code', requireCodeRecipient, (request, response) => {
    renderCodePage(request, response);
  });

  router.post('/sign-in/code', requireCodeRecipient, async (request, response) => {
    try {
      const { code } = parseForm(request, CODE_SCHEMA);
      await signIn(request, { email: request.session.codeRecipient, code });
    } catch (error) {
      renderCodePage(request, response, buildFailedForm(request, error));
    }
  });

  return router;
}

export function createSignOutRouter(context) {
  return Router().post('/sign-out', async (request, response) => {
    await endStaffSession(context, request);
    response.redirect(303, '/admin/sign-in');
  });
}
