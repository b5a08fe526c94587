import type { Purpose } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import type { SwipeAction } from '../../ui/SwipeRow';
import { useAction } from '../../ui/useAction';
import { PURPOSE_LOOK } from './purposeLook';

export function usePurposeSwipe(tripId: string, purpose: Purpose): SwipeAction {
  const { t } = useTranslation();
  const setPurpose = useAction(useAccount().setPurpose);
  return {
    ...PURPOSE_LOOK[purpose],
    label: t(`mileage.makeIt.${purpose}`),
    onSwipe: () => setPurpose.run([tripId], purpose),
  };
}
