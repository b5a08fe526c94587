import { createContext, use, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

// Use these in place of `aria-live`, which iOS lacks and which Android would say a second time.

/** False in a covered screen, and in a tab that is not showing. */
export const IsInFront = createContext(true);

/** Has a screen reader name the screen each time that it comes to the front. */
export function useScreenAnnouncement(title: string): void {
  const isInFront = use(IsInFront);
  const sayTitle = useEffectEvent(() => say(title));
  // A layout effect, so that the title comes before the news of the screen's parts.
  useLayoutEffect(() => {
    if (isInFront) sayTitle();
  }, [isInFront]);
}

/** Says news, such as an error, once. The news of a covered screen waits until it is in front. */
export function useAnnouncement(news: string | undefined, alreadyKnown?: string): void {
  const isInFront = use(IsInFront);
  const known = useRef(alreadyKnown);
  useEffect(() => {
    if (!isInFront || news === known.current) return;
    known.current = news;
    if (news) say(news);
  }, [isInFront, news]);
}

/** Says each change of a status, but not the status that the screen opened with. */
export function useStatusAnnouncement(status: string | undefined): void {
  useAnnouncement(status, status);
}

function say(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
