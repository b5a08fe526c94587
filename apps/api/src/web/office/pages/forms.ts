import { z } from 'zod';
import { emailSchema } from '../../../platform/mail/emailSchema.ts';

export const EMAIL_PROBLEM = 'Enter one e-mail address, such as name@company.com.';

/** The schema of a route that shows its form again when a field is wrong. */
export const formSchema = { body: z.record(z.string(), z.string()) };

/** What `field.eta` shows, by the name of each field. */
export interface FormState {
  typed: object;
  problems?: Record<string, string>;
  /** What someone else has saved, when that is the problem. */
  stored?: object;
}

type FormCheck<Values> = (typed: object) => { values?: Values; form: FormState };

/** Pairs a form's rules with what to say beside each field that breaks them. */
export function formCheck<Values extends object>(
  schema: z.ZodType<Values>,
  messages: Record<keyof NoInfer<Values>, string>,
): FormCheck<Values> {
  return (typed) => {
    const { data: values, error } = schema.safeParse(typed);
    const problems = Object.entries<string>(messages).filter(([name]) =>
      error?.issues.some(({ path }) => path[0] === name),
    );
    return { values, form: { typed, problems: Object.fromEntries(problems) } };
  };
}

export const checkAddress = formCheck(z.object({ email: emailSchema }), { email: EMAIL_PROBLEM });

/** A box that stands for a person or a team has their id as its name. */
export function tickedIds(body: object): string[] {
  return Object.keys(body).filter((name) => z.regexes.guid.test(name));
}
