import type { VehicleForm } from '@fleet/domain';
import type { Generated } from 'kysely';
import type { Instant } from './columns.ts';

export interface VehicleTables {
  /** A deleted vehicle keeps its row, since past trips name it. */
  vehicles: VehicleForm & {
    userId: string;
    id: string;
    isDefault: boolean;
    createdAt: Generated<string>;
    deletedAt: Instant | null;
  };
}
