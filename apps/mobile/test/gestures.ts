import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import {
  createGestureController,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

/** Puts a finger down and moves it. The returned function lifts it. */
export async function startDrag(testId: string, movement) {
  const finger = createGestureController(await waitFor(() => getByGestureTestId(testId)));
  const event = { velocityX: 0, velocityY: 0, ...movement };
  await act(async () => {
    finger.begin();
    finger.activate({ translationX: 0, translationY: 0 });
    finger.update(event);
  });
  return () => act(async () => finger.end(event));
}

export async function drag(testId: string, movement) {
  const lift = await startDrag(testId, movement);
  await lift();
}

/** How far the open sheet is below its place. */
export function sheetShift() {
  return getAnimatedStyle(screen.getByTestId('sheet')).transform[0].translateY;
}

export function swipeRow(itemKey: string, direction: 'left' | 'right') {
  return drag(`swipe-${itemKey}`, { translationX: direction === 'right' ? 200 : -200 });
}

export async function tapAt(testId: string, place) {
  const finger = createGestureController(await waitFor(() => getByGestureTestId(testId)));
  await act(async () => {
    finger.begin(place);
    finger.activate(place);
    finger.end(place);
  });
}

export function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Presses as a finger does: at a spot, and only if nothing lies over that spot in its window. */
export async function pressAt(spot: { pageX: number; pageY: number }, name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  let ownWindow = control;
  while (ownWindow.props.testID !== 'window') ownWindow = ownWindow.parent;
  ownWindow.props.onStartShouldSetResponderCapture({ nativeEvent: spot });
  const covers = within(ownWindow).queryAllByTestId('covered-spot');
  if (!covers.some((cover) => liesOver(cover, spot))) await userEvent.press(control);
}

function liesOver(view, { pageX, pageY }) {
  const { left, top, width, height } = StyleSheet.flatten(view.props.style);
  return pageX > left && pageX < left + width && pageY > top && pageY < top + height;
}
