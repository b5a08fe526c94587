import type { Language } from '@fleet/domain';
import { MANAGER_PATH } from '../../office/paths.ts';

/** The tabs, in order. */
export const SECTIONS = {
  report: { path: MANAGER_PATH, name: { en: 'Report', fr: 'Rapport' } },
  disputes: { path: `${MANAGER_PATH}/disputes`, name: { en: 'Disputes', fr: 'Contestations' } },
  help: { path: `${MANAGER_PATH}/help`, name: { en: 'Requests for help', fr: 'Demandes d’aide' } },
  payroll: { path: `${MANAGER_PATH}/payroll`, name: { en: 'Mileage', fr: 'Kilométrage' } },
  weeklyMail: {
    path: `${MANAGER_PATH}/weekly-mail`,
    name: { en: 'Weekly e-mail', fr: 'E-mail hebdomadaire' },
  },
} satisfies Record<string, { path: string; name: Record<Language, string> }>;

export type Section = keyof typeof SECTIONS;
