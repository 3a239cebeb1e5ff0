import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';

import { createSerialQueue } from '../serialQueue';
import type { AlarmSound } from '../types';
import { ALARM_VIBRATION_PATTERN_MS } from './notificationChannels';

const ALARM_SOUND_ASSET: number = require('../../../assets/alarm.wav');

export function createAlarmSound(): AlarmSound {
  // A stop that overtook a start would leave the alarm sounding with nothing to acknowledge.
  const enqueue = createSerialQueue();
  let player: AudioPlayer | null = null;

  return {
    start: () =>
      enqueue(async () => {
        // First, so that the phone vibrates even when audio fails.
        Vibration.vibrate(ALARM_VIBRATION_PATTERN_MS, true);
        // From the background, iOS activates only a session that mixes with other audio.
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'duckOthers',
        });
        player ??= createAudioPlayer(ALARM_SOUND_ASSET);
        player.loop = true;
        player.play();
      }),

    stop: () =>
      enqueue(async () => {
        Vibration.cancel();
        player?.pause();
        player?.remove();
        // `remove` only unregisters the player; its decoder would live until garbage collection.
        player?.release();
        player = null;
      }),
  };
}
