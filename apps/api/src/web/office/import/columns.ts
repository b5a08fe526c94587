import { FileProblem } from './FileProblem.ts';

/**
 * The headings of each field, as `simplify` leaves them. They must match whole, so that "Line
 * manager e-mail" and "Personal e-mail" are never read. An earlier pattern wins over a later one.
 */
const HEADINGS = {
  email: [
    /^((work|business|company|corporate|office)e?mail|e?mail(work|business|pro|professionnel(le)?))$/,
    /^((user|contact)?e?mail(id)?|courriel|correo(electronico)?)$/,
  ],
  firstName: [/^(first|(first|given|fore)names?|prenom|vorname)$/, /^preferredfirstname$/],
  lastName: [/^(last|(last|family|sur)name|nomdefamille|nachname)$/],
  name: [/^(fullname|nomcomplet)$/, /^(name|nom)$/, /^displayname$/],
  role: [/^(app|user)role$/, /^(role|rolle)$/],
};

const FILLER_WORDS = /\b((employee|driver|staff|worker)( ?s)?|primary|legal|required|optional)\b/g;

export type Field = keyof typeof HEADINGS;
export type Columns = Record<Field, number | undefined>;

export function isHeaderRow(cells: string[]): boolean {
  return cells.some((cell) => HEADINGS.email.some((pattern) => pattern.test(simplify(cell))));
}

export function findColumns(header: string[]): Columns {
  return {
    email: findColumn(header, 'email'),
    firstName: findColumn(header, 'firstName'),
    lastName: findColumn(header, 'lastName'),
    name: findColumn(header, 'name'),
    role: findColumn(header, 'role'),
  };
}

function findColumn(header: string[], field: Field): number | undefined {
  for (const pattern of HEADINGS[field]) {
    const [heading, rival] = header.filter((cell) => pattern.test(simplify(cell)));
    if (rival) {
      throw new FileProblem(
        `The columns “${heading}” and “${rival}” could mean the same. Remove or rename one of them.`,
      );
    }
    if (heading) return header.indexOf(heading);
  }
  return undefined;
}

/** "Employee's E-Mail Address", "employeeEmail" and "EMAIL_ADDRESS" all become "email". */
function simplify(heading: string): string {
  const words = heading
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/(?<=[a-z])(?=[A-Z])|\P{Letter}+/gu, ' ')
    .toLowerCase();
  return words.replace(FILLER_WORDS, '').replace(/ |add?resse?s?/g, '');
}
