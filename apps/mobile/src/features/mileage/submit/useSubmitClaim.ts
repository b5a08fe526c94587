import { monthOf, type ClaimedDistance, type MileageClaim, type Month } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../runtime/hooks';
import { useAlert } from '../../../ui/useAlert';
import { useConfirm } from '../../../ui/useConfirm';
import { useFormat } from '../../../ui/useFormat';
import { useMileageWords } from '../useMileageWords';

/** Sends the very lines whose total the driver has agreed to. Resolves with whether payroll has them. */
export function useSubmitClaim(
  month: Month,
  replaced?: MileageClaim,
): (lines: ClaimedDistance[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { submitMileage } = useAccount();
  const { total } = useMileageWords();
  const format = useFormat();
  const confirm = useConfirm();
  const alert = useAlert();

  return async (lines) => {
    const message: string[] = [
      replaced
        ? t('mileage.form.replaces', { distance: total(replaced.lines) })
        : t('mileage.form.stays'),
    ];
    if (month === monthOf(format.today)) message.push(t('mileage.form.notOver'));
    const isAgreed = await confirm({
      title: t('mileage.form.question', { distance: total(lines), month: format.month(month) }),
      message: message.join(' '),
      confirmLabel: t('mileage.form.submit'),
      isDestructive: false,
    });
    if (!isAgreed) return false;

    const outcome = await submitMileage(month, { replaces: replaced?.number ?? 0, lines });
    if (outcome === 'outdated') alert(t('mileage.form.outdated', { returnObjects: true }));
    return outcome === 'submitted';
  };
}
