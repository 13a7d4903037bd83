import type { DeviceStorage } from '../device/DeviceStorage';

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
  /** From 0 up to 1. */
  random(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};

/** All that `sync/` knows of the world. It keeps no state of its own outside what it is handed. */
export interface Environment {
  device: DeviceStorage;
  clock: Clock;
}

export const timestamp = (clock: Clock): string => new Date(clock.now()).toISOString();

/** Doubles up to `capMs`. The jitter keeps a fleet that lost the server from returning in step. */
export const backoff = (clock: Clock, failures: number, capMs: number): number =>
  Math.min(capMs, 500 * 2 ** failures) * (0.5 + clock.random() / 2);
