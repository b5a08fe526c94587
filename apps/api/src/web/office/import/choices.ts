import { nameKey } from '@fleet/domain';
import { z } from 'zod';
import { type Columns, guessColumns } from './columns.ts';
import { DATE_ORDERS, type DateOrder } from './dates.ts';
import { FIELDS } from './headings.ts';
import { cellsOf, headingOf, type Table } from './readTable.ts';
import { meansLeft } from './statuses.ts';

/** What the preview's form sent. A box that is not ticked sends nothing. */
export type PreviewForm = Partial<Record<string, string>>;

/** One of the job titles or statuses in a file. */
interface Box {
  /** In the form. */
  name: string;
  text: string;
  count: number;
  isTicked: boolean;
}

/** How to read a file. The boxes are under the `nameKey` of their text. */
export interface Choices {
  columns: Columns;
  rivals: Columns;
  dateOrder?: DateOrder;
  /** Ticked for managers. */
  titles: Map<string, Box>;
  /** Ticked for those who have left. */
  statuses: Map<string, Box>;
}

const MANAGER_ROLE = /^(fleet )?manager\.?$/i;
const DRIVER_ROLE = /\b(driver|chauffeur|conducteur|conductrice)\.?$/i;

/** What the administrator chose in the preview, and a guess at what they have not yet seen. */
export function readChoices(table: Table, form?: PreviewForm): Choices {
  const { columns, rivals } = form
    ? { columns: columnsChosenIn(form, table), rivals: {} }
    : guessColumns(table);

  function boxesOf(field: 'title' | 'status', guess: (text: string) => boolean): Map<string, Box> {
    const wasShown = form?.[`boxes:${field}`] === String(columns[field]);
    const groups = [...Map.groupBy(cellsOf(table, columns[field]), nameKey)];
    return new Map(
      groups.map(([key, [text, ...others]], index) => {
        const name = `${field}:${index}`;
        const isTicked = wasShown ? name in form : guess(text);
        return [key, { name, text, count: others.length + 1, isTicked }];
      }),
    );
  }

  const holdsRoles = isRoleColumn(headingOf(table, columns.title), cellsOf(table, columns.title));
  return {
    columns,
    rivals,
    dateOrder: z.enum(DATE_ORDERS).safeParse(form?.dateOrder).data,
    titles: boxesOf('title', (title) => holdsRoles && MANAGER_ROLE.test(title.normalize('NFKC'))),
    statuses: boxesOf('status', (status) => meansLeft(status, headingOf(table, columns.status))),
  };
}

export function isTicked(boxes: Map<string, Box>, text: string): boolean {
  return boxes.get(nameKey(text))?.isTicked ?? false;
}

function columnsChosenIn(form: PreviewForm, { header }: Table): Columns {
  const columns: Columns = {};
  for (const field of FIELDS) {
    const column = parseInt(form[`column:${field}`] ?? '');
    if (column in header) columns[field] = column;
  }
  return columns;
}

/** A "Role" column of nothing but drivers and managers gives our own roles, and not job titles. */
function isRoleColumn(heading: string, cells: string[]): boolean {
  const isRole = (text: string): boolean => MANAGER_ROLE.test(text) || DRIVER_ROLE.test(text);
  return /r[oô]ll?e/i.test(heading) && cells.every((cell) => isRole(cell.normalize('NFKC')));
}
