import { readProfile } from '../../data/overview';
import type { AccountParts } from '../accountParts';
import { mayBeDriving } from './mayBeDriving';

/** A notification would tempt the driver to touch the phone, so none is shown during a drive. */
export async function showWaitingNotifications({ db, services }: AccountParts): Promise<void> {
  if (mayBeDriving(await services.recorder.getStatus())) return;

  const waiting = await db.notifications.list();
  if (waiting.length === 0) return;
  await db.write(() => [db.notifications.prepareRemove(waiting.map(({ id }) => id))]);

  const profile = await readProfile(db);
  if (!profile?.notificationsOn) return;
  // One that the first release left waiting has no channel.
  waiting.forEach(({ channel = 'trips', title, body, target }) =>
    services.notifications.show({ channel, title, body, target }),
  );
}
