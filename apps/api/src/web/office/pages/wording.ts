import type { CompanyStatus, Role, Team } from '@fleet/domain';
import type { Standing } from '../standings.ts';

export { LANGUAGE_NAMES } from '../../../platform/pages/words/pageLanguage.ts';

export const ROLE_NAMES: Record<Role, string> = { driver: 'Driver', manager: 'Manager' };

export const ROLE_HINT =
  'A manager can also run challenges, decide disputes, answer requests for help, and see anonymous figures and mileage totals.';

export const COMPANY_STATUS_NAMES: Record<CompanyStatus, string> = {
  active: 'Active',
  suspended: 'Suspended',
};

export const STANDING_NAMES: Record<Standing, string> = {
  active: 'Active',
  sent: 'Invited',
  sending: 'Sending invitation',
  refused: 'E-mail refused',
  deactivated: 'Deactivated',
};

export const NO_TEAM_NAME = 'No team';

export function teamChoices(teams: Team[]): Record<string, string> {
  return { none: NO_TEAM_NAME, ...Object.fromEntries(teams.map(({ id, name }) => [id, name])) };
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function countOfPeople(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'person' : 'people'}`;
}
