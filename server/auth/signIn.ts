import type { Login } from '../../domain/accounts/credentials';
import type { SignedIn } from '../../domain/accounts/user';
import { Refusal } from '../errors';
import type { Caller } from '../http/caller';
import type { Parts } from '../parts';
import { openSession } from './sessions';
import { withPassword } from './withPassword';

const wrong = () => new Refusal('wrong_credentials', 'That e-mail address or password is wrong.');

export const signIn = (parts: Parts, login: Login & Caller): Promise<SignedIn> =>
  withPassword(parts, login, wrong, (stores, account) =>
    openSession(stores, account, parts.clock(), login.userAgent),
  );
