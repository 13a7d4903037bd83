import type { User } from '../../domain/accounts/user';
import { can } from '../../domain/permissions';
import { feedFor, type News } from './readChanges';

const bodiesByNews = new WeakMap<News, Map<string, Buffer<ArrayBuffer>>>();

/** Office staff with one role and cursor get the same large reply, so it is serialized only once. */
export function serializeFeed(user: User, news: News): Buffer<ArrayBuffer> {
  const audience = can(user, 'readAllJobs') ? user.role : `${user.role} ${user.id}`;
  const bodies = bodiesByNews.get(news) ?? new Map<string, Buffer<ArrayBuffer>>();
  const body = bodies.get(audience) ?? Buffer.from(JSON.stringify(feedFor(user, news)));
  bodiesByNews.set(news, bodies.set(audience, body));
  return body;
}
