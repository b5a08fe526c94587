/** It needs no sign-in. Store listings and installed apps link to it, so it never moves. */
export const PRIVACY_PATH = '/privacy';
