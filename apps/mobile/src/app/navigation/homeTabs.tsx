import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import type { HomeTabs } from '../../features/routes';
import { IsInFront } from '../../ui/announcements';
import { HomeTabBar } from './HomeTabBar';

export const Tabs = createMaterialTopTabNavigator<HomeTabs>();

/** A swipe does not change the tab, since it belongs to the row under the finger. */
export const BOTTOM_TABS = {
  tabBarPosition: 'bottom',
  tabBar: (props) => <HomeTabBar {...props} />,
  screenOptions: { lazy: true, swipeEnabled: false, animationEnabled: false },
  screenLayout: ({ children }) => <TabLayout>{children}</TabLayout>,
} satisfies Partial<ComponentProps<typeof Tabs.Navigator>>;

function TabLayout({ children }: { children: ReactNode }): ReactNode {
  return <IsInFront value={useIsFocused()}>{children}</IsInFront>;
}
