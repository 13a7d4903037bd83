import { onTestFinished } from 'vitest';
import { clientFor } from '../../support/client';
import { PASSWORD } from '../../support/company';
import { takeCode } from '../../support/mail';

export const OTHER_PASSWORD = 'blankets before straps';

/** What someone without a session can do. Each step gives the whole reply, or the code it earned. */
export function visitorOf(server, headers = {}) {
  const post = (path, body) => clientFor(server.url).send('POST', `/auth/${path}`, body, headers);
  return {
    post,
    signIn: (email, password = PASSWORD) => post('login', { email, password }),
    join: (email, code) => post('accept-invite', { email, code, name: 'Tom', password: PASSWORD }),
    async signUpCode(email, name = 'Dana', password = PASSWORD) {
      await post('register', { name, email, password });
      return takeCode(server.mail, email.trim().toLowerCase());
    },
    async resetCode(email) {
      await post('forgot', { email });
      return takeCode(server.mail, email);
    },
    async inviteCode(admin, email, role = 'crew') {
      await admin.post('/users/invite', { email, role });
      return takeCode(server.mail, email);
    },
  };
}

/** Moves the server's clock on until the test ends. */
export function letMinutesPass(server, minutes) {
  server.advanceClock(minutes * 60_000);
  onTestFinished(() => server.advanceClock(-minutes * 60_000));
}
