import type { CompanyStatus, Role } from '@fleet/domain';
import type { Standing } from '../standings.ts';

export const ROLE_NAMES: Record<Role, string> = { driver: 'Driver', manager: 'Manager' };

export const ROLE_HINT = 'A manager can also run challenges and see the fleet’s averages.';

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

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function countOfPeople(count: number): string {
  return `${formatCount(count)} ${count === 1 ? 'person' : 'people'}`;
}
