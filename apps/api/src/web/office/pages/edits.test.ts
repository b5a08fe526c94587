import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkEdit, formShowing } from './edits.ts';

const OPENED = { name: 'Acme', months: 12 };
const { shown } = formShowing(OPENED).typed;

test('a field that was left alone does not undo another tab’s change', () => {
  const edit = checkEdit({ ...OPENED, name: 'Vale' }, { ...OPENED, months: 24 }, shown);

  expect(edit).toEqual({ changes: { months: 24 } });
});

test('a field that both tabs changed is a conflict, which keeps all that was typed', () => {
  const { conflict } = checkEdit({ ...OPENED, name: 'Vale' }, { name: 'Dale', months: 24 }, shown);

  expect(Object.keys(conflict.problems)).toEqual(['name']);
  expect(conflict.typed).toMatchObject({ name: 'Dale', months: 24 });
});

test('saving again after a conflict replaces the other change', () => {
  const [stored, wanted] = ['Vale', 'Dale'].map((name) => ({ ...OPENED, name }));
  const { conflict } = checkEdit(stored, wanted, shown);

  expect(checkEdit(stored, wanted, conflict.typed.shown)).toEqual({ changes: { name: 'Dale' } });
});

test('a save with no conflict keeps every change of both tabs', async () => {
  const values = fc.record({ a: fc.nat(2), b: fc.nat(2) });
  const losesNothing = fc.property(values, values, values, (opened, theirs, mine) => {
    const { changes } = checkEdit(theirs, mine, formShowing(opened).typed.shown);
    fc.pre(changes !== undefined);
    const edits = [theirs, mine]
      .flatMap(Object.entries)
      .filter(([name, value]) => value !== opened[name]);
    expect(Object.entries({ ...theirs, ...changes })).toEqual(expect.arrayContaining(edits));
  });

  await fc.assert(losesNothing);
});
