import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Modal, Platform } from 'react-native';

import { Dialog } from './Dialog';
import { HOLD_DURATION_MS, HoldButton } from './HoldButton';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

const onComplete = jest.fn();
const getButton = () => screen.getByRole('button', { name: 'Resume insulin' });
const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function renderInDialog() {
  render(
    <Dialog title="Resume?" onDismiss={jest.fn()}>
      <HoldButton label="Hold to resume" spokenLabel="Resume insulin" onComplete={onComplete} />
    </Dialog>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  onComplete.mockClear();
  useIsFocused.mockReturnValue(true);
});

test('completes once after a full hold', () => {
  renderInDialog();

  fireEvent(getButton(), 'pressIn');
  advanceTimers(2 * HOLD_DURATION_MS);

  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('does not add up rapid taps, between which Pressable reports no release', () => {
  renderInDialog();

  for (let tapCount = 0; tapCount < 15; tapCount += 1) {
    fireEvent(getButton(), 'pressIn');
    advanceTimers(HOLD_DURATION_MS / 10);
  }

  expect(onComplete).not.toHaveBeenCalled();
});

test('asks a screen reader to confirm, on iOS without a second modal', () => {
  renderInDialog();

  fireEvent(getButton(), 'accessibilityTap');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  expect(onComplete).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Yes, resume insulin' }));
  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('is hidden with its dialog while another screen has the focus', () => {
  useIsFocused.mockReturnValue(false);

  renderInDialog();

  expect(screen.queryByRole('button', { name: 'Resume insulin' })).toBeNull();
});
