import { MAX_LISTED_VEHICLES } from '@fleet/domain';
import { lostDenial, lostVehicles } from './lostEdits';

const DENIED = { id: 'trip', isAllDriven: true };

test('a lost denial of rides is sent again', () => {
  const onServer = { id: 'trip', isAllDriven: false, details: {} };

  expect(lostDenial(DENIED, onServer)).toEqual([{ type: 'denyRides', tripId: 'trip' }]);
});

test('a lost denial of rides waits for its trip to be analysed', () => {
  expect(lostDenial(DENIED, { id: 'trip', isAllDriven: false, details: null })).toEqual([]);
});

test('a deleted vehicle that no longer fits in the list is not taken for lost', () => {
  const held = Array.from({ length: MAX_LISTED_VEHICLES + 1 }, (_, id) => ({
    id: String(id),
    deletedAt: '2027-01-05T11:00:00.000Z',
  }));

  expect(lostVehicles(held, held.slice(1))).toEqual([]);
});
