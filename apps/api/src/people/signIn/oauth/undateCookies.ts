import type Provider from 'oidc-provider';

/** The provider deletes a cookie by dating it 1970. */
const EXPIRY_DATE = /; expires=(?![^;]* 1970 )[^;]*/;

/**
 * The provider dates its cookies by our clock, so a phone that is an hour ahead could drop them at
 * once. They need no date, because the attempts that they name expire here.
 */
export const undateCookies: Parameters<Provider['use']>[0] = async (context, next) => {
  await next();
  const cookies = context.response.headers['set-cookie'];
  if (!Array.isArray(cookies)) return;
  const undated = cookies.map((cookie) => cookie.replace(EXPIRY_DATE, ''));
  context.set('set-cookie', undated);
};
