import type { Database } from '../stores';
import { WaitingRoom, type Poll } from './WaitingRoom';

/** Holds long polls, by company, until there is something to tell them. */
export class ChangeWatch {
  private readonly rooms = new Map<string, WaitingRoom>();
  private closed = false;

  constructor(private readonly database: Database) {
    database.onChange((companyId) => {
      const rooms = companyId === null ? this.rooms.values() : [this.rooms.get(companyId)];
      for (const room of rooms) room?.look();
    });
  }

  wait(poll: Poll, gone: AbortSignal) {
    const { companyId } = poll.user;
    const room = this.rooms.get(companyId) ?? new WaitingRoom(this.database.stores, companyId);
    this.rooms.set(companyId, room);
    const news = room.wait(poll, gone);
    if (this.closed) room.empty();
    return news;
  }

  close(): void {
    this.closed = true;
    for (const room of this.rooms.values()) room.empty();
  }
}
