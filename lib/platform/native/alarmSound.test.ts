import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';

import { createAlarmSound } from './alarmSound';

jest.mock('expo-notifications', () => ({}));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const player = {
  loop: false,
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation();
  jest.spyOn(Vibration, 'cancel').mockImplementation();
  createAudioPlayer.mockReturnValue(player);
});

test('loops in silent mode and in the background', async () => {
  await createAlarmSound().start();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test('vibrates even when audio fails', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('audio session is busy'));

  await expect(createAlarmSound().start()).rejects.toThrow('busy');

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('ends silent when it is stopped while it starts', async () => {
  const sound = createAlarmSound();

  await Promise.all([sound.start(), sound.stop()]);

  expect(player.pause).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});
