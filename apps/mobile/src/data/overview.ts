import { knownZoneOrUtc } from '@fleet/domain';
import { Q } from '@nozbe/watermelondb';
import type { Overview, Profile } from '../replies';
import type { LocalDatabase } from './LocalDatabase';
import type { Change } from './Table';

/** Null until the first sync. */
export async function readProfile(db: LocalDatabase): Promise<Profile | null> {
  const [profile] = await db.profiles.list();
  return profile ?? null;
}

export async function readOverview(db: LocalDatabase): Promise<Overview | null> {
  const profile = await readProfile(db);
  if (!profile) return null;
  return {
    profile,
    vehicles: await db.vehicles.list(),
    challenges: await db.challenges.list(),
    tips: await db.tips.list(),
    disputes: await db.disputes.list(),
    helpRequests: await db.helpRequests.list(),
    ownHelpRequests: await db.ownHelpRequests.list(),
    mileageClaims: await db.mileageClaims.list(),
  };
}

export async function prepareSaveOverview(
  db: LocalDatabase,
  overview: Overview,
): Promise<Change[]> {
  const isUnlisted = Q.where('id', Q.notIn(overview.challenges.map(({ id }) => id)));
  return [
    db.profiles.prepareSave([withKnownZone(overview.profile)]),
    await db.vehicles.prepareReplace(overview.vehicles),
    await db.challenges.prepareReplace(overview.challenges),
    db.leaderboards.prepareRemove(await db.leaderboards.ids(isUnlisted)),
    await db.tips.prepareReplace(overview.tips),
    await db.disputes.prepareReplace(overview.disputes),
    await db.helpRequests.prepareReplace(overview.helpRequests),
    await db.ownHelpRequests.prepareReplace(overview.ownHelpRequests),
    await db.mileageClaims.prepareReplace(overview.mileageClaims),
  ];
}

/** The server's list of zones may be newer than this phone's. */
function withKnownZone({ company, ...profile }: Profile): Profile {
  return { ...profile, company: { ...company, timeZone: knownZoneOrUtc(company.timeZone) } };
}
