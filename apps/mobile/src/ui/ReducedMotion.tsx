import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

/** Reanimated reads the phone's setting only at launch, and the app stays alive for days. */
export function ReducedMotion(): ReactNode {
  const [mode, setMode] = useState<ReduceMotion>();
  useEffect(() => {
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) =>
      setMode(isReduced ? ReduceMotion.Always : ReduceMotion.Never),
    );
    return () => changes.remove();
  }, []);
  return mode && <ReducedMotionConfig mode={mode} />;
}
