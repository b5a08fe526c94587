import type { AppParts } from '../accountParts';
import { detectionChanged } from '../state/detectionSlice';

export async function checkPermissions({ services, store }: AppParts): Promise<void> {
  const [location, motion, notifications] = await Promise.all([
    services.permissions.check('location'),
    services.permissions.check('motion'),
    services.permissions.check('notifications'),
  ]);
  store.dispatch(detectionChanged({ permissions: { location, motion, notifications } }));
}
