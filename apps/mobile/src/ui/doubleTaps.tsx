import { createContext, use, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../runtime/hooks';

// When a tap brings something else under the finger, the second half of a double tap would press
// that. So the spot is covered for a moment. The rest of the screen stays free, and so does a
// control that is meant to be tapped again and again.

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
  const [covered, setCovered] = useState<Spot | null>(null);
  const touches = useMemo<Touches>(
    () => ({
      note: (spot) => (last.current = spot),
      // A copy, so that covering the same spot again starts its time again.
      coverLast: () => setCovered(last.current && { ...last.current }),
    }),
    [],
  );
  useEffect(() => {
    if (covered) return clock.after(COVERED_FOR_MS, () => setCovered(null));
  }, [covered, clock]);

  return (
    <TouchesContext value={touches}>
      <CoveredSpot value={covered}>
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
