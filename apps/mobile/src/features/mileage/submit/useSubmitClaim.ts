import { monthOf, type ClaimedDistance } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../runtime/hooks';
import { useAlert } from '../../../ui/useAlert';
import { useConfirm } from '../../../ui/useConfirm';
import { useFormat } from '../../../ui/useFormat';
import type { Mileage } from '../useMileage';
import { useMileageWords } from '../useMileageWords';

/** Sends the very lines whose total the driver has agreed to. Resolves with whether payroll has them. */
export function useSubmitClaim({
  month,
  trips,
  claim,
}: Pick<Mileage, 'month' | 'trips' | 'claim'>): (lines: ClaimedDistance[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { submitMileage } = useAccount();
  const { total } = useMileageWords();
  const format = useFormat();
  const confirm = useConfirm();
  const alert = useAlert();

  return async (lines) => {
    const unsortedCount = trips.filter(({ purpose }) => !purpose).length;
    const sentences = [
      unsortedCount > 0 && t('mileage.unsorted', { count: unsortedCount }),
      claim
        ? t('mileage.form.replaces', { distance: total(claim.lines) })
        : t('mileage.form.stays'),
      month === monthOf(format.today) && t('mileage.form.notOver'),
    ];
    const isAgreed = await confirm({
      title: t('mileage.form.question', { distance: total(lines), month: format.month(month) }),
      message: `${sentences.filter(Boolean).join(' ')}\n\n${t('mileage.form.whoSees')}`,
      confirmLabel: t('mileage.form.submit'),
      isDestructive: false,
    });
    if (!isAgreed) return false;

    const outcome = await submitMileage(month, { replaces: claim?.number ?? 0, lines });
    if (outcome === 'outdated') alert(t('mileage.form.outdated', { returnObjects: true }));
    return outcome === 'submitted';
  };
}
