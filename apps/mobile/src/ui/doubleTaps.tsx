import { createContext, use, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useRuntime } from '../runtime/hooks';

// When a tap brings something else under the finger, the second half of a double tap would press
// that. So the spot is covered for a moment, and Android's back button with it. The rest of the
// screen stays free, and so does a control that is meant to be tapped again and again.

const COVERED_FOR_MS = 400;
/** How far the second half of a double tap may land from the first. */
const REACH = 40;

interface Spot {
  pageX: number;
  pageY: number;
}

interface Touches {
  note(spot: Spot): void;
  coverLast(): void;
}

const TouchesContext = createContext<Touches>({ note: () => {}, coverLast: () => {} });
const CoveredSpot = createContext<Spot | null>(null);

/** Call the result when a tap has changed, or is about to change, what lies under the finger. */
export function useIgnoreSecondTap(): () => void {
  return use(TouchesContext).coverLast;
}

export function DoubleTapGuard({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useRuntime().services;
  const last = useRef<Spot>(null);
  // A new object each time, so that covering the same spot again starts its time again.
  const [cover, setCover] = useState<{ spot: Spot | null } | null>(null);
  const touches = useMemo<Touches>(
    () => ({
      note: (spot) => (last.current = spot),
      coverLast: () => setCover({ spot: last.current }),
    }),
    [],
  );
  useEffect(() => {
    if (cover) return clock.after(COVERED_FOR_MS, () => setCover(null));
  }, [cover, clock]);
  useEffect(() => {
    if (!cover || Platform.OS !== 'android') return;
    // The newest listener hears the button first, so the navigator never does.
    const presses = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => presses.remove();
  }, [cover]);

  return (
    <TouchesContext value={touches}>
      <CoveredSpot value={cover?.spot ?? null}>
        <GuardedWindow>{children}</GuardedWindow>
      </CoveredSpot>
    </TouchesContext>
  );
}

/** A `Modal` needs one too, since it lies over all of the app's own window. */
export function GuardedWindow({ children }: { children: ReactNode }): ReactNode {
  const { note } = use(TouchesContext);
  const covered = use(CoveredSpot);
  return (
    <View
      testID="window"
      style={styles.window}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        note({ pageX, pageY });
        return false;
      }}
    >
      {children}
      {covered && (
        <View
          testID="covered-spot"
          collapsable={false}
          style={[styles.cover, { left: covered.pageX - REACH, top: covered.pageY - REACH }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
