import type { Services } from '../../platform/services.ts';
import type { WelcomeWords } from './words/en.ts';

const SYSTEMS = ['ios', 'android'] as const;

/** Those that the operator has set. */
export function storeLinks(
  { appLinks }: Services,
  { stores }: WelcomeWords,
): { name: string; url: string }[] {
  return SYSTEMS.flatMap((system) => {
    const url = appLinks[system];
    return url ? [{ name: stores[system], url }] : [];
  });
}
