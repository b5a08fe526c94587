import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_IN_LISTS } from '../keyboardInLists';
import { Column } from '../layout';
import { space, themedStyles } from '../theme';

export interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  holdsList?: boolean;
  children: ReactNode;
}

/** A whole screen that scrolls, clear of the system's bars and of the keyboard. */
export function Screen({
  header,
  footer,
  refreshControl,
  holdsList,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: bottom + space.md };
  return (
    // The app draws edge to edge, so Android no longer makes room for the keyboard by itself.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      {holdsList ? (
        <Column fills>{children}</Column>
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          {...KEYBOARD_IN_LISTS}
          contentContainerStyle={[styles.content, !footer && clearOfHomeBar]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? <View style={[styles.footer, clearOfHomeBar]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
}));
