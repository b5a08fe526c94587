import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlidingPanel } from './SlidingPanel';
import { useSlide, type Slide } from './useSlide';

const SlideOut = createContext<(height: number) => void>(() => {});

/** A screen that is done with a sheet just unmounts it. An empty panel then slides out for it. */
export function SheetExits({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <SlideOut value={setHeight}>
      {children}
      {height > 0 && <EmptyPanel height={height} onGone={() => setHeight(0)} />}
    </SlideOut>
  );
}

export function useExitOnUnmount({ sunk, height }: Slide): void {
  const slideOut = use(SlideOut);
  useLayoutEffect(() => () => slideOut((1 - sunk.get()) * height.get()), [slideOut, sunk, height]);
}

function EmptyPanel({ height, onGone }: { height: number; onGone(): void }): ReactNode {
  const slide = useSlide(true, onGone);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <SlidingPanel slide={slide}>
        <View style={{ height }} />
      </SlidingPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
