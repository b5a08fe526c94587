import type { AppParts } from '../accountParts';
import { detectionChanged } from '../state/detectionSlice';

/** Reads the permissions and the system's settings, which change without telling the app. */
export async function checkPhone({ services, store }: AppParts): Promise<void> {
  const [location, motion, notifications, restrictions] = await Promise.all([
    services.permissions.check('location'),
    services.permissions.check('motion'),
    services.permissions.check('notifications'),
    services.recorder.getRestrictions(),
  ]);
  store.dispatch(
    detectionChanged({
      restrictions,
      permissions: {
        location,
        // react-native-permissions cannot tell restricted motion from a phone that senses none.
        motion: restrictions.motion_restricted ? 'restricted' : motion,
        notifications,
      },
    }),
  );
}
