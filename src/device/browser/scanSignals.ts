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

function openAudio(): AudioContext {
  const audio = new AudioContext();
  // Safari resumes audio only during a tap, which a camera scan is not.
  window.addEventListener('click', () => void audio.resume(), { capture: true });
  return audio;
}

export function createScanSignals(): Pick<Device, 'prepareScanSignals' | 'signalScan'> {
  let audio: AudioContext | undefined;

  function resumeAudio(): AudioContext {
    audio ??= openAudio();
    void audio.resume();
    return audio;
  }

  return {
    prepareScanSignals: resumeAudio,
    signalScan(signal) {
      const tones = SCAN_TONES[signal];
      const output = resumeAudio();
      for (const tone of tones) play(output, tone);
      // Safari cannot vibrate.
      navigator.vibrate?.(tones.flatMap((tone) => [tone.lengthMs, TONE_GAP_MS]));
    },
  };
}
