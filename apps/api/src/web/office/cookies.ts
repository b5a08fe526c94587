import { randomCookie, type RandomCookie } from '../../platform/pages/randomCookie.ts';

export function sessionCookie(publicUrl: string): RandomCookie {
  return randomCookie('office-session', publicUrl);
}

export function attemptCookie(publicUrl: string): RandomCookie {
  return randomCookie('office-attempt', publicUrl);
}
