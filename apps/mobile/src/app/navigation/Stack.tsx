import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  type NavigationProp,
  type StackNavigationState,
  type TypedNavigator,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import type { StackRoutes } from '../../features/routes';
import { StackLayer } from './StackLayer';

interface Props {
  initialRouteName: keyof StackRoutes;
  children: ReactNode;
}

/** Draws the routes of React Navigation's stack router as layers, one over another. */
function StackNavigator(props: Props): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, props);
  const topKey = state.routes[state.index].key;
  useEffect(() => Keyboard.dismiss(), [topKey]);

  return render(
    <LayoutAnimationConfig skipEntering skipExiting>
      <View collapsable={false} style={styles.stack}>
        {state.routes.map(({ key }, index) => (
          <StackLayer
            key={key}
            routeKey={key}
            isTop={key === topKey}
            isBottom={index === 0}
            onBack={() => navigation.dispatch(StackActions.pop())}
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
