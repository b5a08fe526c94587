/** A driver with a van, whose trips are business trips of December 2026 unless told otherwise. */
export async function aClaimant(backend, fields = {}) {
  const user = await backend.addDriver(fields);
  const van = await backend.addVehicle(user, { plate: 'AB12 CDE' });
  const phone = backend.as(user);
  const usualTrip = { startAt: '2026-12-15T09:00:00Z', purpose: 'business', vehicleId: van.id };
  const usualLine = { vehicleId: van.id, recordedKm: 0, correctionKm: 0, reason: null };
  return {
    user,
    van,
    phone,
    drive: (trip = {}) => backend.addScoredTrip(user, { ...usualTrip, ...trip }),
    submit: (line, { replaces = 0, month = '2026-12' } = {}) =>
      phone.put(`/mileage/${month}`, { replaces, lines: [{ ...usualLine, ...line }] }),
    claims: async () => (await phone.read('/me/overview')).mileageClaims,
  };
}
