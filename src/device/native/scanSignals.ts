import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import counted from '../../../assets/sounds/counted.wav';
import otherJob from '../../../assets/sounds/otherJob.wav';
import repeat from '../../../assets/sounds/repeat.wav';
import unknown from '../../../assets/sounds/unknown.wav';
import type { Device, ScanSignal } from '../Device';

const SOUNDS: Record<ScanSignal, number> = { counted, repeat, otherJob, unknown };

const HAPTICS: Record<ScanSignal, () => Promise<void>> = {
  counted: () => notificationAsync(NotificationFeedbackType.Success),
  repeat: () => impactAsync(ImpactFeedbackStyle.Light),
  otherJob: () => notificationAsync(NotificationFeedbackType.Error),
  unknown: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function createScanSignals(): Pick<Device, 'prepareScanSignals' | 'signalScan'> {
  const players: Partial<Record<ScanSignal, AudioPlayer>> = {};
  let audioMode: Promise<void> | undefined;

  async function loadPlayer(signal: ScanSignal): Promise<AudioPlayer> {
    // A crew scans by ear, so the ring switch does not silence it, and it stops no music or call.
    audioMode ??= setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    await audioMode;
    return (players[signal] ??= createAudioPlayer(SOUNDS[signal]));
  }

  async function playSound(signal: ScanSignal) {
    const player = await loadPlayer(signal);
    await player.seekTo(0);
    player.play();
  }

  // The screen shows the result too, so a speaker or motor that fails is no reason to stop.
  return {
    prepareScanSignals: () => void Promise.allSettled([loadPlayer('counted')]),
    signalScan: (signal) => void Promise.allSettled([playSound(signal), HAPTICS[signal]()]),
  };
}
