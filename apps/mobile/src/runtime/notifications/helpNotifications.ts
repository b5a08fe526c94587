import type { TFunction } from 'i18next';
import type { NotificationRow } from '../../data/rows';
import type { Overview } from '../../replies';

/** One for each side however much is new, and with no name or words, since a lock screen shows it. */
export function helpNotifications(
  t: TFunction,
  before: Overview,
  after: Overview,
): NotificationRow[] {
  const notesIn = ({ ownHelpRequests }: Overview) => ownHelpRequests.flatMap(({ notes }) => notes);
  const unanswered = after.helpRequests.filter(({ notes }) => notes.length === 0);
  const request = firstNew(unanswered, before.helpRequests);
  const note = firstNew(notesIn(after), notesIn(before));
  const { asked, answered } = t('help.notifications', { returnObjects: true });

  const rows: NotificationRow[] = [];
  if (request)
    rows.push({
      id: 'helpAsked',
      channel: 'help',
      ...asked,
      target: { helpRequestId: request.id },
    });
  if (note)
    rows.push({
      id: 'helpAnswered',
      channel: 'help',
      ...answered,
      target: { helpNoteId: note.id },
    });
  return rows;
}

function firstNew(items: { id: string }[], known: { id: string }[]): { id: string } | undefined {
  return items.find((item) => !known.some(({ id }) => id === item.id));
}
