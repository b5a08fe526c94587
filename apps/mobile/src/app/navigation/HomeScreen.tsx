import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ChallengesScreen } from '../../features/challenges/list/ChallengesScreen';
import { CoachingScreen } from '../../features/coaching/CoachingScreen';
import { HomeHeader } from '../../features/home/HomeHeader';
import { ProfileScreen } from '../../features/profile/ProfileScreen';
import type { HomeTabs } from '../../features/routes';
import { StatsScreen } from '../../features/stats/StatsScreen';
import { TripsScreen } from '../../features/trips/TripsScreen';
import { IsInFront } from '../../ui/announcements';
import { HomeTabBar } from './HomeTabBar';

const Tabs = createMaterialTopTabNavigator<HomeTabs>();

export function HomeScreen(): ReactNode {
  const [isListScrolled, setIsListScrolled] = useState(false);
  return (
    <Tabs.Navigator
      tabBarPosition="bottom"
      tabBar={(props) => <HomeTabBar {...props} />}
      screenOptions={{ lazy: true, swipeEnabled: false, animationEnabled: false }}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      layout={({ state, children }) => {
        const isOnTrips = state.routes[state.index].name === 'Trips';
        return (
          <>
            <HomeHeader leadsWithScores={isOnTrips} givesWay={isOnTrips && isListScrolled} />
            {children}
          </>
        );
      }}
    >
      <Tabs.Screen name="Trips">
        {() => <TripsScreen onScrolledDown={setIsListScrolled} />}
      </Tabs.Screen>
      <Tabs.Screen name="Stats" component={StatsScreen} />
      <Tabs.Screen name="Challenges" component={ChallengesScreen} />
      <Tabs.Screen name="Coaching" component={CoachingScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

function TabLayout({ children }: { children: ReactNode }): ReactNode {
  return <IsInFront value={useIsFocused()}>{children}</IsInFront>;
}
