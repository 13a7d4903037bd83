import {
  forgotSchema,
  joiningSchema,
  loginSchema,
  passwordChangeSchema,
  registrationSchema,
  resetSchema,
  verificationSchema,
} from '../../domain/accounts/credentials';
import { signedInSchema } from '../../domain/accounts/user';
import { callerOf } from '../http/caller';
import { forSignedIn } from '../http/guards';
import { answers, answersDone, DONE, jsonBody, router } from '../http/router';
import { acceptInvite } from './acceptInvite';
import { changePassword } from './changePassword';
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
    await register(c.get('parts'), { ...c.req.valid('json'), ...callerOf(c) });
    return c.json(DONE, 200);
  },
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Open the account with the mailed code',
    request: { body: jsonBody(verificationSchema) },
    responses: answers(signedInSchema),
  },
  async (c) => {
    const proof = { ...c.req.valid('json'), ...callerOf(c) };
    return c.json(await verifyAddress(c.get('parts'), proof), 200);
  },
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    request: { body: jsonBody(loginSchema) },
    responses: answers(signedInSchema),
  },
  async (c) => {
    const proof = { ...c.req.valid('json'), ...callerOf(c) };
    return c.json(await signIn(c.get('parts'), proof), 200);
  },
);

authRoutes.openapi(
  {
    method: 'post',
    path: '/auth/accept-invite',
    summary: 'Join a company with the code from an invitation',
    request: { body: jsonBody(joiningSchema) },
    responses: answers(signedInSchema),
  },
  async (c) => {
    const proof = { ...c.req.valid('json'), ...callerOf(c) };
    return c.json(await acceptInvite(c.get('parts'), proof), 200);
  },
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
    await mailResetCode(c.get('parts'), { ...c.req.valid('json'), ...callerOf(c) });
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
    await resetPassword(c.get('parts'), { ...c.req.valid('json'), ...callerOf(c) });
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

authRoutes.openapi(
  {
    method: 'post',
    path: '/me/password',
    summary: "Change one's password and end one's other sessions",
    ...forSignedIn,
    request: { body: jsonBody(passwordChangeSchema) },
    responses: answersDone,
  },
  async (c) => {
    const self = { email: c.get('account').email, sessionId: c.get('sessionId') };
    await changePassword(c.get('parts'), self, { ...c.req.valid('json'), ...callerOf(c) });
    return c.json(DONE, 200);
  },
);
