import { liesWithin, sharedWith, type Recording } from './recording.ts';

/**
 * The order in which recordings take their stretches: the driver's latest choice first, and then
 * so that few have to be cut. Takes them in order of arrival.
 */
export function byPrecedence(recordings: Recording[]): Recording[] {
  const chosen = recordings
    .filter(({ choice }) => choice)
    .sort((first, second) => second.choiceRank - first.choiceRank);
  const unchosen = recordings.filter(({ choice }) => !choice);
  const usable = wholeBeforeParts(unchosen.filter(({ canCount }) => canCount));
  const cutByChoice = usable.filter((recording) => sharedWith(recording, chosen).length > 0);
  return [
    ...chosen,
    ...usable.filter((recording) => !cutByChoice.includes(recording)),
    ...cutByChoice,
    ...unchosen.filter(({ canCount }) => !canCount),
  ];
}

/** A newcomer waits its turn, unless all its earlier copies are parts of it. So it cuts none. */
function wholeBeforeParts(recordings: Recording[]): Recording[] {
  const order: Recording[] = [];
  for (const newcomer of recordings) {
    const copies = order.filter((earlier) => sharedWith(newcomer, [earlier]).length > 0);
    if (copies.every((copy) => isPartOf(copy, newcomer))) order.unshift(newcomer);
    else order.push(newcomer);
  }
  return order;
}

function isPartOf(part: Recording, whole: Recording): boolean {
  return (
    liesWithin(part, sharedWith(part, [whole])) && !liesWithin(whole, sharedWith(whole, [part]))
  );
}
