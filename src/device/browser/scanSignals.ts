import type { Device } from '../Device';
import { SCAN_TONES, TONE_GAP_MS, type Tone } from '../scanTones';

function play(audio: AudioContext, { hertz, startMs, lengthMs }: Tone): void {
  const start = audio.currentTime + startMs / 1000;
  const wave = new OscillatorNode(audio, { type: 'triangle', frequency: hertz });
  const volume = new GainNode(audio, { gain: 0 });
  volume.gain.setValueCurveAtTime([0, 0.6, 0.6, 0.6, 0.6, 0.6, 0], start, lengthMs / 1000);
  wave.connect(volume).connect(audio.destination);
  wave.start(start);
  wave.stop(start + lengthMs / 1000);
}

export function createScanSignals(): Device['signalScan'] {
  let audio: AudioContext | undefined;
  return (signal) => {
    const tones = SCAN_TONES[signal];
    audio ??= new AudioContext();
    void audio.resume();
    for (const tone of tones) play(audio, tone);
    // Safari cannot vibrate.
    navigator.vibrate?.(tones.flatMap((tone) => [tone.lengthMs, TONE_GAP_MS]));
  };
}
