import { SIGN_IN_CLIENT, SIGN_IN_PATHS } from '@fleet/domain';
import { authorize } from 'react-native-app-auth';
import { z } from 'zod';
import type { Authorization } from '../services';

/** AppAuth has no code for a closed browser, only Android's words and iOS's error number. */
const CANCELLED = /User cancelled flow|org\.openid\.appauth\.general\D*-3\b/;

const appAuthResultSchema = z.object({ authorizationCode: z.string(), codeVerifier: z.string() });
const appAuthErrorSchema = z.object({ code: z.string(), message: z.string() });

export async function authorizeWithAppAuth(apiUrl: string): Promise<Authorization> {
  try {
    const result = await authorize({
      ...SIGN_IN_CLIENT,
      serviceConfiguration: {
        authorizationEndpoint: apiUrl + SIGN_IN_PATHS.authorize,
        tokenEndpoint: apiUrl + SIGN_IN_PATHS.token,
      },
      // AppAuth would refuse the tokens on a phone whose clock is ten minutes off.
      skipCodeExchange: true,
      // The page keeps nobody signed in, so iOS need not ask to share Safari's cookies.
      iosPrefersEphemeralSession: true,
      // Only a debug build can have such an address.
      dangerouslyAllowInsecureHttpRequests: apiUrl.startsWith('http:'),
    });
    const { authorizationCode: code, codeVerifier } = appAuthResultSchema.parse(result);
    const { redirectUrl } = SIGN_IN_CLIENT;
    return { outcome: 'granted', grant: { code, codeVerifier, redirectUrl } };
  } catch (error) {
    const failure = appAuthErrorSchema.safeParse(error).data;
    if (failure?.code === 'access_denied')
      return { outcome: 'denied', description: failure.message };
    if (failure && CANCELLED.test(failure.message)) return { outcome: 'cancelled' };
    throw error;
  }
}
