import { LONG_POLL_MS } from '../../../domain/changes';

const ONE_WAY_MS = 20;
const SLOW_MS = 6_000;
/** Longer than the app waits for an answer. */
const LATE_MS = 50_000;
const PORTAL = { status: 200, headers: { 'content-type': 'text/html' }, data: '<h1>Wi-Fi</h1>' };
const NO_ANSWER = new Error('Network Error');

/** When copies of a request reach the server, and what the device then hears, and how much later. */
export const FATES = {
  delivered: { arrivals: [0] },
  noSignal: { arrivals: [], hears: NO_ANSWER },
  hangs: { arrivals: [] },
  portal: { arrivals: [], hears: PORTAL },
  jsonPortal: { arrivals: [], hears: { status: 200, headers: {}, data: '{"captive":true}' } },
  replyLost: { arrivals: [0], hears: NO_ANSWER },
  slowRequest: { arrivals: [SLOW_MS] },
  slowReply: { arrivals: [0], replyMs: SLOW_MS },
  lateRequest: { arrivals: [LATE_MS] },
  repeatedAtOnce: { arrivals: [0], copies: 2 },
  repeatedLater: { arrivals: [0, LATE_MS] },
};

/** One device's way to the server, in virtual time. */
export class FaultyLink {
  /** Gives the name of a request's fate. */
  fateOf = () => 'delivered';
  /** Each request that the server answered. */
  served = [];

  constructor(time, fetch) {
    this.time = time;
    this.fetch = fetch;
  }

  /** An axios adapter for one run of the app. What a dead run had sent still arrives. */
  adapterFor(run) {
    return (config) =>
      new Promise((resolve, reject) => {
        if (!run.isAlive) return;
        const { time } = this;
        const hear = (reply) => {
          stopWaiting?.();
          if (run.isAlive) (reply === NO_ANSWER ? reject : resolve)({ ...reply, config });
        };
        const stopWaiting = config.timeout
          ? time.after(config.timeout, () => hear(NO_ANSWER))
          : null;
        config.signal?.addEventListener('abort', () => hear(NO_ANSWER));

        const { arrivals, hears, copies = 1, replyMs = 0 } = FATES[this.fateOf(config)];
        const answer = (reply) => time.after(ONE_WAY_MS + replyMs, () => hear(hears ?? reply));
        if (arrivals.length === 0 && hears) answer();
        const isLongPoll = config.params?.since !== undefined;
        for (const ms of arrivals) {
          time.after(ONE_WAY_MS + ms, async () => {
            const serve = () =>
              this.serve(config, isLongPoll).then(answer, () => answer(NO_ANSWER));
            const served = Promise.all(Array.from({ length: copies }, serve));
            if (!isLongPoll) await served;
          });
        }
      });
  }

  async serve(config, isLongPoll) {
    const { method, url, params = {}, data: body, responseType } = config;
    const query = new URLSearchParams(
      Object.entries(params).filter(([, value]) => value !== undefined),
    );
    const headers = new Headers(config.headers.toJSON());
    if (body instanceof FormData) headers.delete('Content-Type');
    const init = { method: method.toUpperCase(), headers, body };
    const response = await this.fetch(query.size > 0 ? `${url}?${query}` : url, {
      ...init,
      signal: isLongPoll ? this.endOfPoll() : undefined,
    });
    this.served.push({ url, status: response.status });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      data: await (responseType === 'arraybuffer' ? response.arrayBuffer() : response.text()),
    };
  }

  polls = new Set();

  /** The server's own timer runs on real time, so the link ends the wait for it. */
  endOfPoll() {
    const poll = new AbortController();
    this.polls.add(poll);
    this.time.after(LONG_POLL_MS, () => this.polls.delete(poll) && poll.abort(NO_ANSWER));
    return poll.signal;
  }

  close() {
    for (const poll of this.polls) poll.abort(NO_ANSWER);
  }
}
