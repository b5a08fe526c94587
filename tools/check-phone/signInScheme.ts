import { SIGN_IN_CLIENT } from '@fleet/domain';

export const [SIGN_IN_SCHEME] = SIGN_IN_CLIENT.redirectUrl.split(':');
