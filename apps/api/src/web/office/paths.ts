export { MANAGER_PATH } from '@fleet/domain';

export const OFFICE_PATH = '/admin';
export const SIGN_IN_PATH = `${OFFICE_PATH}/sign-in`;
export const COMPANIES_PATH = `${OFFICE_PATH}/companies`;
export const COMPANY_ROUTE = companyPath(':companyId');

export function companyPath(companyId: string): string {
  return `${COMPANIES_PATH}/${companyId}`;
}

export function peoplePath(companyId: string): string {
  return `${companyPath(companyId)}/people`;
}

export function teamsPath(companyId: string): string {
  return `${companyPath(companyId)}/teams`;
}
