import { useState, type ReactNode } from 'react';
import { ChallengesScreen } from '../../features/challenges/list/ChallengesScreen';
import { CoachingScreen } from '../../features/coaching/CoachingScreen';
import { HomeHeader } from '../../features/home/HomeHeader';
import { ProfileScreen } from '../../features/profile/ProfileScreen';
import { StatsScreen } from '../../features/stats/StatsScreen';
import { TripsScreen } from '../../features/trips/TripsScreen';
import { BOTTOM_TABS, Tabs } from './homeTabs';

export function HomeScreen(): ReactNode {
  const [isListScrolled, setIsListScrolled] = useState(false);
  return (
    <Tabs.Navigator
      {...BOTTOM_TABS}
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
