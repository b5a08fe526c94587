import { Keyboard, type ScrollViewProps } from 'react-native';

/** For anything that scrolls: a drag puts the keyboard away, and a button needs only one tap. */
export const KEYBOARD_IN_LISTS = {
  keyboardShouldPersistTaps: 'handled',
  onScrollBeginDrag: () => Keyboard.dismiss(),
} satisfies ScrollViewProps;
