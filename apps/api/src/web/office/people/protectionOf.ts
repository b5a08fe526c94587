import { findAdministrator, isOperator } from '../../../people/administrators.ts';
import type { Db } from '../../../platform/db/database.ts';
import type { Administrator } from '../../../platform/db/tables/office.ts';

const ASK_AN_OPERATOR =
  'They administer this company, so only an operator can deactivate or reactivate them.';
const REMOVE_FIRST =
  'They administer this company. To erase them, an operator must first remove them under Administrators.';
export const ADMINISTRATORS_ADDRESS =
  'They administer this company. An operator must first replace their address under Administrators.';

/** Why a change may not be made. One with no reason is allowed. */
interface Protection {
  fromStatusChange?: string;
  fromErasure?: string;
  fromAddressChange?: string;
}

/** Only an operator names and removes administrators, and a driver's record is no way round that. */
export async function protectionOf(
  db: Db,
  { email, companyId }: { email: string; companyId: string },
  actor: Administrator,
): Promise<Protection> {
  const administrator = await findAdministrator(db, email);
  if (administrator?.companyId !== companyId) return {};
  return {
    fromStatusChange: isOperator(actor) ? undefined : ASK_AN_OPERATOR,
    fromErasure: REMOVE_FIRST,
    fromAddressChange: ADMINISTRATORS_ADDRESS,
  };
}
