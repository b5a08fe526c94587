import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { useAction, type Action } from '../../ui/useAction';
import { useConfirm } from '../../ui/useConfirm';

/** Deletes the trip, once the driver has confirmed it. */
export function useDeleteTrip(tripId: string, onDeleted?: () => void): Action<[]> {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  return useAction(async () => {
    const question = t('trips.confirmDelete', { returnObjects: true });
    const trip = await account.db.trips.find(tripId);
    const inChallenges = t(`challenges.deletingTrip.${trip?.details ? 'scored' : 'unscored'}`);
    const message = [question.message, inChallenges, t('trips.deletesCopies')].join('\n\n');
    if (!(await confirm({ ...question, message }))) return;
    await account.edit({ type: 'deleteTrip', tripId });
    onDeleted?.();
  });
}
