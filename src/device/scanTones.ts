import type { ScanSignal } from './Device';

export interface Tone {
  hertz: number;
  startMs: number;
  lengthMs: number;
}

export const TONE_GAP_MS = 50;

const beeps = (lengthMs: number, ...pitches: number[]): Tone[] =>
  pitches.map((hertz, index) => ({ hertz, lengthMs, startMs: index * (lengthMs + TONE_GAP_MS) }));

/** They differ in rhythm as well as pitch, to be told apart beside a running truck. */
export const SCAN_TONES: Record<ScanSignal, Tone[]> = {
  counted: beeps(110, 1760),
  repeat: beeps(60, 880, 880),
  otherJob: beeps(200, 494, 415, 330),
  unknown: beeps(160, 587, 1175),
};
