import { writeFileSync } from 'node:fs';
import { SCAN_TONES, type Tone } from '../src/device/scanTones';

const SAMPLES_PER_MS = 16;
const FADE_MS = 10;
const PEAK = 0.8 * 0x7fff;

/** Triangle waves, as in the browser: their overtones carry from a small speaker. */
function samplesOf(tones: Tone[]): Int16Array {
  const endMs = Math.max(...tones.map((tone) => tone.startMs + tone.lengthMs));
  const samples = new Int16Array(endMs * SAMPLES_PER_MS);
  for (const { hertz, startMs, lengthMs } of tones) {
    for (let index = 0; index < lengthMs * SAMPLES_PER_MS; index++) {
      const ms = index / SAMPLES_PER_MS;
      const wave = (2 / Math.PI) * Math.asin(Math.sin((2 * Math.PI * hertz * ms) / 1000));
      const fade = Math.min(1, ms / FADE_MS, (lengthMs - ms) / FADE_MS);
      samples[startMs * SAMPLES_PER_MS + index] = wave * fade * PEAK;
    }
  }
  return samples;
}

/** 16-bit mono PCM. */
function toWav(samples: Int16Array): Buffer {
  const chunk = (name: string, ...parts: ArrayBufferView[]) => {
    const body = Buffer.concat(
      parts.map((part) => Buffer.from(part.buffer, part.byteOffset, part.byteLength)),
    );
    const header = Buffer.alloc(8, name);
    header.writeUInt32LE(body.length, 4);
    return Buffer.concat([header, body]);
  };
  const rate = SAMPLES_PER_MS * 1000;
  const format = [Uint16Array.of(1, 1), Uint32Array.of(rate, rate * 2), Uint16Array.of(2, 16)];
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', ...format), chunk('data', samples));
}

for (const [signal, tones] of Object.entries(SCAN_TONES)) {
  writeFileSync(`assets/sounds/${signal}.wav`, toWav(samplesOf(tones)));
}
