import { expect, test } from 'vitest';
import { aClosingFleet, LAST_WEEK, times } from '../../../../test/closingFleet.ts';
import { useTestBackend } from '../../../../test/useTestBackend.ts';
import { eraseUser } from '../../../account/eraseUser.ts';
import { poolPeople } from './countPeople.ts';
import { readDrivers } from './readDrivers.ts';

const backend = await useTestBackend();

function afterFirstQuery(happen) {
  let happening;
  return backend.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      await (happening ??= happen());
      return result;
    },
  });
}

test('an entrant who is erased meanwhile does not make up five with four who did not enter', async () => {
  const fleet = await aClosingFleet(backend);
  const [entrant] = await fleet.addDrivers(times(5));
  await fleet.addChallenge([entrant]);
  const now = backend.services.now();
  const db = afterFirstQuery(() => eraseUser(backend.db, entrant.id, now));

  const drivers = await readDrivers(db, entrant.companyId, LAST_WEEK, now);

  expect(poolPeople(drivers, LAST_WEEK)).toHaveLength(0);
});
