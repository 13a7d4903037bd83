import type { Sources } from '../../domain/paperwork/sources';
import type { Server } from '../../server/createServer';
import type { StaffName } from './staff';

/** One of the staff, signed in. The sample is made through the API, so it obeys every rule. */
export interface Clerk {
  id: string;
  name: string;
  send<Reply>(method: 'GET' | 'POST' | 'PATCH', path: string, body?: object): Promise<Reply>;
}

export interface Office extends Omit<Sources, 'job'> {
  today: string;
  clerk(name: StaffName): Clerk;
  /** Turns the server's clock back, so that the records have a past. It never runs ahead of now. */
  setClock(instant: number): void;
}

export const sender =
  ({ app }: Server, token = ''): Clerk['send'] =>
  async (method, path, body) => {
    const isForm = body instanceof FormData;
    const reply = await app.request(path, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${method} ${path} was refused: ${await reply.text()}`);
    return reply.json();
  };
