import { randomUUID } from 'node:crypto';
import type { NotNull } from 'kysely';
import type { Services } from '../../src/platform/services.ts';
import { answerHelpRequest } from '../../src/progress/help/answerHelpRequest.ts';
import { askForHelp } from '../../src/progress/help/askForHelp.ts';
import { DEMO_COMPANY, userOf, type AddedPerson } from './demoPeople.ts';
import { mondayOfWeek } from './demoWeeks.ts';

const ASKED_IN_WEEK = -5;
const NOTE =
  'Thanks for asking, Ellie. I will ride along on Thursday, and we can look at it together.';

export async function addDemoHelpRequest(
  { db, now }: Services,
  people: AddedPerson[],
): Promise<void> {
  const userId = userOf(people, 'askedForHelp').id;
  const weekStart = mondayOfWeek(ASKED_IN_WEEK, now());
  const tip = await db
    .selectFrom('coachingTips')
    .select(['id as tipId', 'focus', 'context'])
    .where((eb) => eb.and({ userId, weekStart }))
    .where('focus', 'is not', null)
    .$narrowType<{ focus: NotNull }>()
    .executeTakeFirstOrThrow();

  const id = randomUUID();
  const [askedAt, answeredAt] = ['09:10', '15:40'].map((time) => new Date(`${weekStart}T${time}Z`));
  await askForHelp(db, { userId, id }, { ...tip, timeZone: DEMO_COMPANY.timeZone }, askedAt);
  await answerHelpRequest(db, userOf(people, 'teamManager'), { id, text: NOTE }, answeredAt);
}
