import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 45_000;

/** Waits for the next mail to an address, and takes it out of the inbox. */
export async function takeMail({ inbox }, address) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await pause(20)) {
    const at = inbox.findIndex((mail) => mail.recipients.includes(address));
    if (at !== -1) return inbox.splice(at, 1)[0];
  }
  throw new Error(`No mail came for ${address}`);
}

export const takeCode = async (catcher, address) =>
  /\b\d{6}\b/.exec((await takeMail(catcher, address)).text)[0];

export const newAddress = () => `${randomUUID()}@example.com`;
