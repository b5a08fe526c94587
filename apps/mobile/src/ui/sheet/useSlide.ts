import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SLIDE } from '../motion';

/** Shorter than arriving, because an open sheet holds up the screen below. */
const LEAVING = { ...SLIDE, duration: 220 };

export interface Slide {
  /** The share of the panel that is below the screen's edge. */
  sunk: SharedValue<number>;
  height: SharedValue<number>;
}

/** Slides a sheet's panel up, and down again once it is leaving. */
export function useSlide(isLeaving: boolean, onGone: () => void): Slide {
  const sunk = useSharedValue(1);
  const height = useSharedValue(useWindowDimensions().height);
  const leave = useEffectEvent(() => sunk.set(withTiming(1, LEAVING, () => scheduleOnRN(onGone))));
  useEffect(() => {
    if (isLeaving) leave();
    else sunk.set(withTiming(0, SLIDE));
  }, [isLeaving, sunk]);
  return { sunk, height };
}
