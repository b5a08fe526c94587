import type { ReactNode } from 'react';
import type { TripRow } from '../../data/rows';
import { ListCard } from '../../ui/Card';
import { TripPurposeCard } from '../mileage/TripPurposeCard';
import { NotADriverRow } from './NotADriverRow';
import { TripVehicleRow } from './TripVehicleRow';

/** What the phone cannot know for itself: why it was made, which vehicle it was in, and who drove. */
export function TripCorrections({ trip }: { trip: TripRow }): ReactNode {
  return (
    <>
      <TripPurposeCard trip={trip} />
      <ListCard>
        <TripVehicleRow trip={trip} />
        {trip.status !== 'excluded' && <NotADriverRow tripId={trip.id} />}
      </ListCard>
    </>
  );
}
