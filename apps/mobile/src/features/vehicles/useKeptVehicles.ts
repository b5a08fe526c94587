import type { Vehicle } from '@fleet/domain';
import { observeVehicles } from '../../data/queries';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** The vehicles that have not been deleted, oldest first. */
export function useKeptVehicles(): Vehicle[] | undefined {
  return useLocalQuery(observeVehicles)?.filter((vehicle) => vehicle.deletedAt === null);
}
