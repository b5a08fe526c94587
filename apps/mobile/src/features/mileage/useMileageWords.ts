import { claimFigures } from '@fleet/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/useFormat';
import type { VehicleMileage } from './useMileage';

interface MileageWords {
  /** To a tenth however long it is, and rounded just as payroll's file is. */
  total(lines: { recordedKm: number; correctionKm?: number }[]): string;
  vehicleName(line: VehicleMileage): string;
}

export function useMileageWords(): MileageWords {
  const { t } = useTranslation();
  const { unit, number } = useFormat();
  return {
    total(lines) {
      const { total } = claimFigures(
        lines.map((line) => ({ correctionKm: 0, ...line })),
        unit,
      );
      return t(`formats.distance.${unit}`, { value: number(total, 1) });
    },
    vehicleName({ vehicleId, vehicle }) {
      if (!vehicle) return t(vehicleId ? 'tripDetail.vehicle.deleted' : 'mileage.noVehicle');
      return vehicle.deletedAt ? t('mileage.deletedVehicle', { name: vehicle.name }) : vehicle.name;
    },
  };
}
