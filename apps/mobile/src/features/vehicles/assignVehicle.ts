import type { Account } from '../../runtime/openAccount';

/** Speed limits depend on the type of vehicle, and a trip with none is scored as a car's. */
export async function assignVehicle(
  { db, edit }: Account,
  tripId: string,
  vehicleId: string,
): Promise<void> {
  const trip = await db.trips.find(tripId);
  const vehicles = await db.vehicles.list();
  const [oldType, newType] = [trip?.vehicleId, vehicleId].map(
    (id) => vehicles.find((vehicle) => vehicle.id === id)?.type ?? 'car',
  );
  await edit({ type: 'assignVehicle', tripId, vehicleId, needsScoring: newType !== oldType });
}
