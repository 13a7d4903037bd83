import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Modal, Platform } from 'react-native';
import { ModalWindow } from '../../src/components/ui/overlays/ModalWindow';

jest.useFakeTimers();

const onMount = jest.fn();
const onDismiss = jest.fn();

function Content() {
  useEffect(() => void onMount(), []);
  return null;
}

beforeEach(() => {
  render(
    <ModalWindow label="Assign" onDismiss={onDismiss}>
      <Content />
    </ModalWindow>,
  );
});

test('a modal that was not presented is mounted again on iOS only', () => {
  act(() => jest.advanceTimersByTime(2_000));

  expect(onMount).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 1);
});

test('a presented modal stays mounted', () => {
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  act(() => jest.advanceTimersByTime(10_000));

  expect(onMount).toHaveBeenCalledTimes(1);
});

test("Android's Back calls onDismiss", () => {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
