import type { ClaimLine, MileageClaim } from '@fleet/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { ListCard } from '../../../ui/Card';
import { FactRow } from '../../../ui/FactRow';
import { ListRow } from '../../../ui/ListRow';
import { useFormat } from '../../../ui/useFormat';
import type { VehicleMileage } from '../useMileage';
import { useMileageWords } from '../useMileageWords';

/** What payroll has for the month. */
export function ClaimCard({
  claim,
  vehicles,
}: {
  claim: MileageClaim;
  vehicles: VehicleMileage[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { total } = useMileageWords();
  const { lines, number, submittedAt } = claim;
  const date = format.date(format.dateOf(submittedAt));
  const hasChanged = vehicles.some(
    ({ vehicleId, recordedKm }) =>
      recordedKm !== (lines.find((line) => line.vehicleId === vehicleId)?.recordedKm ?? 0),
  );

  function parts({ recordedKm, correctionKm, reason }: ClaimLine): string {
    const recorded = total([{ recordedKm }]);
    const correction = (correctionKm > 0 ? '+' : '') + total([{ recordedKm: 0, correctionKm }]);
    return reason ? t('mileage.claim.parts', { recorded, correction, reason }) : recorded;
  }

  return (
    <ListCard>
      <FactRow
        title={t('mileage.claim.title')}
        detail={t(number > 1 ? 'mileage.claim.dateAgain' : 'mileage.claim.date', { date })}
        value={total(lines)}
      />
      {lines.map((line) => (
        <ListRow
          key={line.vehicleId}
          title={line.vehicleName ?? t('mileage.noVehicle')}
          detail={parts(line)}
        />
      ))}
      {hasChanged && (
        <Banner isStrip icon={RefreshCw} tone="fair" message={t('mileage.claim.changed')} />
      )}
    </ListCard>
  );
}
