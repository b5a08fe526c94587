import { freezeResults } from '../src/progress/challenges/freezeResults.ts';

/** The contest runs from 1 to 10 January. */
export const AFTER_THE_END = '2027-01-11T09:00:00Z';
export const UPLOAD_DEADLINE = '2027-01-14T00:00:00Z';

/** A challenge with its manager, and a driver who has joined it. */
export async function aContest(backend, fields = {}) {
  const manager = await backend.addManager();
  const addDriver = (more = {}) => backend.addDriver({ companyId: manager.companyId, ...more });
  const driver = await addDriver();
  const dates = { startDate: '2027-01-01', endDate: '2027-01-10' };
  const path = `/challenges/${(await backend.addChallenge(manager, { ...dates, ...fields })).id}`;
  const phone = backend.as(driver);
  const join = () => phone.put(`${path}/entry`);
  await join();
  return {
    manager,
    driver,
    addDriver,
    phone,
    path,
    join,
    leave: () => phone.delete(`${path}/entry`),
    drive: (trip = {}) => backend.addScoredTrip(driver, trip),
    mark: ({ id }) => phone.put(`/trips/${id}/exclusion`, { reason: 'passenger' }),
    unmark: ({ id }) => phone.delete(`/trips/${id}/exclusion`),
    delete: ({ id }) => phone.delete(`/trips/${id}`),
    entry: async () => (await phone.read(path)).entry,
    freeze(at = UPLOAD_DEADLINE) {
      backend.setClock(at);
      return freezeResults(backend.services);
    },
  };
}
