import type { AccountRefusal } from '@fleet/domain';
import type Provider from 'oidc-provider';
import type { Db } from '../../../platform/db/database.ts';
import { hashToken } from '../hashes.ts';

/** An erased user's refresh token is unknown to the provider. Their phone must hear why. */
export function explainErasedAccount(db: Db): Parameters<Provider['use']>[0] {
  return async (context, next) => {
    await next();
    const token: unknown = context.oidc?.params?.refresh_token;
    if (context.status !== 400 || typeof token !== 'string') return;
    const erased = await db
      .selectFrom('erasedRefreshTokens')
      .select('idHash')
      .where('idHash', '=', hashToken(token))
      .executeTakeFirst();
    const refusal: AccountRefusal = 'account_deleted';
    if (erased) context.body = { error: 'invalid_grant', error_description: refusal };
  };
}
