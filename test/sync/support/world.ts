import { userSchema } from '../../../domain/accounts/user';
import { openSession } from '../../../server/auth/sessions';
import { newCompany } from '../../support/company';
import { SimulatedDevice } from './SimulatedDevice';
import { virtualTime } from './virtualTime';

/** Server parts for these tests. Mail and PDFs have tests of their own, so no task is run. */
export const WITHOUT_TASKS = {
  tasks: { start: async () => undefined, stop: async () => undefined },
};

/** A company on a real server, and devices that reach it in virtual time. */
export async function newWorld(server, random = () => 0.5) {
  const time = virtualTime(server.settle);
  const reach = async (path, init) =>
    server.app ? server.app.request(path, init) : fetch(server.url + path, init);
  const devices = [];

  /** Opens a session without the cost of checking a password. */
  async function signIn(device, person) {
    const signedIn = await openSession(server.stores, userSchema.parse(person), new Date());
    await device.unlessKilled(device.session.actions.adopt(signedIn));
  }

  async function deviceOf(person) {
    const device = new SimulatedDevice({ time, fetch: server.fetch ?? reach, random });
    devices.push(device);
    await device.launch();
    if (person) await signIn(device, person);
    await time.pass(1_000);
    return device;
  }

  function close() {
    for (const { run, link } of devices) {
      run.die();
      link.close();
    }
  }

  return { ...(await newCompany(server)), time, signIn, deviceOf, close };
}
