import {
  forgotSchema,
  joiningSchema,
  loginSchema,
  mailedCodeSchema,
  registrationSchema,
  resetSchema,
} from '../../domain/accounts/credentials';
import { signedInSchema } from '../../domain/accounts/user';
import { forSignedIn } from '../http/guards';
import { answers, answersDone, DONE, jsonBody, router } from '../http/router';
import { acceptInvite } from './acceptInvite';
import { mailResetCode, resetPassword } from './resetPassword';
import { signIn } from './signIn';
import { register, verifyAddress } from './signUp';

export const authRoutes = router();

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/register',
    summary: 'Mail a code that opens an account',
    request: { body: jsonBody(registrationSchema) },
    responses: answersDone,
  },
  async (c) => {
    await register(c.get('parts'), c.req.valid('json'));
    return c.json(DONE, 200);
  },
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Open the account with the mailed code',
    request: { body: jsonBody(mailedCodeSchema) },
    responses: answers(signedInSchema),
  },
  async (c) => c.json(await verifyAddress(c.get('parts'), c.req.valid('json')), 200),
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    request: { body: jsonBody(loginSchema) },
    responses: answers(signedInSchema),
  },
  async (c) => c.json(await signIn(c.get('parts'), c.req.valid('json')), 200),
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/accept-invite',
    summary: 'Join a company with the code from an invitation',
    request: { body: jsonBody(joiningSchema) },
    responses: answers(signedInSchema),
  },
  async (c) => c.json(await acceptInvite(c.get('parts'), c.req.valid('json')), 200),
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/forgot',
    summary: 'Mail a code that resets the password',
    request: { body: jsonBody(forgotSchema) },
    responses: answersDone,
  },
  async (c) => {
    await mailResetCode(c.get('parts'), c.req.valid('json').email);
    return c.json(DONE, 200);
  },
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/reset',
    summary: 'Set a new password and end every session',
    request: { body: jsonBody(resetSchema) },
    responses: answersDone,
  },
  async (c) => {
    await resetPassword(c.get('parts'), c.req.valid('json'));
    return c.json(DONE, 200);
  },
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    ...forSignedIn,
    responses: answersDone,
  },
  async (c) => {
    await c.get('parts').database.stores.sessions.remove(c.get('sessionId'));
    return c.json(DONE, 200);
  },
);
