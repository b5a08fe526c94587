import { observeVehicles } from '../../data/queries';
import type { Vehicle } from '../../replies';
import { useLocalQuery } from '../../ui/useLocalQuery';

/** The vehicles that have not been deleted, oldest first. */
export function useKeptVehicles(): Vehicle[] | undefined {
  return useLocalQuery(observeVehicles)?.filter((vehicle) => vehicle.deletedAt === null);
}
