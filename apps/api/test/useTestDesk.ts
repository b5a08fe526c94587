import type { UserRow } from '../src/platform/db/tables/people.ts';
import { officeBrowser, useTestOffice } from './useTestOffice.ts';

/** A test office, and managers who are signed in to its web pages. */
export async function useTestDesk(overrides = {}) {
  const office = await useTestOffice(overrides);

  /** A browser in which this person has entered their code. */
  async function atDesk({ email }: Pick<UserRow, 'email'>, locale = 'en-GB') {
    const browser = officeBrowser(office, { origin: office.url, 'accept-language': locale });
    await browser.signIn(email);
    return browser;
  }

  return {
    ...office,
    atDesk,
    async aManager(fields: Partial<UserRow> = {}, locale?: string) {
      const manager = await office.addManager({ units: 'km', ...fields });
      return { ...manager, ...(await atDesk(manager, locale)) };
    },
  };
}
