import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  type NavigationProp,
  type StackNavigationState,
  type TypedNavigator,
} from '@react-navigation/native';
import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig, useSharedValue, withTiming } from 'react-native-reanimated';
import type { StackRoutes } from '../../features/routes';
import { useIgnoreSecondTap } from '../../ui/doubleTaps';
import { SLIDE } from '../../ui/motion';
import { StackLayer } from './StackLayer';

interface Props {
  initialRouteName: keyof StackRoutes;
  children: ReactNode;
}

/** Draws the routes of React Navigation's stack router as layers, one over another. */
function StackNavigator(props: Props): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props);
  const topKey = state.routes[state.index].key;
  const ignoreSecondTap = useIgnoreSecondTap();
  const position = useSharedValue(state.index);
  const settle = useCallback(
    () => position.set(withTiming(state.index, SLIDE)),
    [position, state.index],
  );
  useLayoutEffect(() => {
    Keyboard.dismiss();
    ignoreSecondTap();
    settle();
  }, [topKey, ignoreSecondTap, settle]);

  return render(
    <LayoutAnimationConfig skipEntering skipExiting>
      <View collapsable={false} style={styles.stack}>
        {state.routes.map(({ key }, index) => (
          <StackLayer
            key={key}
            routeKey={key}
            index={index}
            position={position}
            isTop={key === topKey}
            settle={settle}
            onBack={() =>
              navigation.dispatch({ ...StackActions.pop(), source: key, target: state.key })
            }
          >
            {descriptors[key].render()}
          </StackLayer>
        ))}
      </View>
    </LayoutAnimationConfig>,
  );
}

export const Stack: TypedNavigator<
  {
    ParamList: StackRoutes;
    NavigatorID: undefined;
    State: StackNavigationState<StackRoutes>;
    ScreenOptions: object;
    EventMap: Record<never, never>;
    NavigationList: { [Name in keyof StackRoutes]: NavigationProp<StackRoutes, Name> };
    Navigator: typeof StackNavigator;
  },
  undefined
> = createNavigatorFactory(StackNavigator)();

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' },
});
