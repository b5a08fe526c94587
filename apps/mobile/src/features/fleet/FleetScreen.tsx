import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { StackScreen } from '../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import type { RouteProps } from '../routes';
import { FleetFigures } from './FleetFigures';

/** The figures of all that the manager manages, or of one team. */
export function FleetScreen({ route }: RouteProps<'Fleet' | 'FleetTeam'>): ReactNode {
  const { t } = useTranslation();
  const { pullFleetAverages } = useAccount();
  const team = route.params?.team;
  const refreshControl = usePullToRefresh(() => pullFleetAverages(team?.id));
  return (
    <StackScreen title={team?.name ?? t('fleet.title')} refreshControl={refreshControl}>
      <FleetFigures teamId={team?.id} />
    </StackScreen>
  );
}
