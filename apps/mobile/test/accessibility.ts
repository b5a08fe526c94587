import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

/** Gives a list that grows with all that a screen reader is told to say from now on. */
export function listenToScreenReader() {
  const said = [];
  AccessibilityInfo.announceForAccessibilityWithOptions.mockImplementation((words) =>
    said.push(words),
  );
  return said;
}

/** Changes the phone's setting under the running app. It starts on, so that no test waits for a slide. */
export async function setReducedMotion(isOn: boolean) {
  const quietLog = jest.spyOn(console, 'warn').mockImplementation();
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([event]) => event === 'reduceMotionChanged',
  );
  await act(async () => listener(isOn));
  quietLog.mockRestore();
}
