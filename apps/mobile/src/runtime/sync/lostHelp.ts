import type { Edit } from '../../data/edits';
import type { OwnHelpRequest } from '../../replies';

/** The requests and stops that a restore undid. Stops go first, since only one request may be open. */
export function lostHelp(
  held: OwnHelpRequest[],
  onServer: OwnHelpRequest[],
  timeZone: string,
): Edit[] {
  const find = (id: string): OwnHelpRequest | undefined => onServer.find((one) => one.id === id);
  const accepted = held.filter(({ firstWeek }) => firstWeek !== null);

  const stops = accepted
    .filter(({ id, stoppedAt }) => stoppedAt && !find(id)?.stoppedAt)
    .map(({ id }): Edit => ({ type: 'stopHelp', requestId: id }));
  const requests = accepted
    .filter(({ id, stoppedAt }) => !stoppedAt && !find(id))
    .map(({ id, tipId, focus, context }): Edit => ({
      type: 'askForHelp',
      requestId: id,
      tip: { tipId, focus, context },
      timeZone,
    }));
  return [...stops, ...requests];
}
