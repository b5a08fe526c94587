import { createI18n } from './createI18n';
import { dateFormats } from './dateFormats';
import { en } from './en';
import { fr } from './fr';

/** Each text with its whole key. */
function textsOf(words, path = '') {
  if (typeof words === 'string') return [[path, words]];
  return Object.entries(words).flatMap(([key, inner]) => textsOf(inner, `${path}.${key}`));
}

const english = Object.fromEntries(textsOf(en));
const french = textsOf(fr);
const placeholdersIn = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join();
const { t } = createI18n('fr');

test('each French text has the placeholders of its English', () => {
  const differing = french.filter(
    ([key, text]) => placeholdersIn(text) !== placeholdersIn(english[key]),
  );

  expect(differing).toEqual([]);
});

test('French punctuation is held to its word by a no-break space', () => {
  expect(french.filter(([, text]) => /[^\u00A0][:;?!»%]|«[^\u00A0]/.test(text))).toEqual([]);
});

test('only a text that has a twin in miles names kilometres', () => {
  const metric = [...textsOf(en), ...french].filter(([, text]) => /\bkm\b|kilom/i.test(text));

  expect(metric.filter(([key]) => !key.endsWith('.km'))).toEqual([]);
});

test('French ranks have French endings', () => {
  const place = (count) => t('challenges.standing.place', { count, ordinal: true });

  expect([1, 2, 3, 21].map(place)).toEqual(['1re', '2e', '3e', '21e']);
});

test('a French day begins with a capital, as “Aujourd’hui” does', () => {
  const { day } = dateFormats({ locale: 'fr-FR', uses24HourClock: true, today: '2027-01-07' }, t);

  expect(day('2027-01-05')).toBe('Mardi 5\u00A0janv.');
});

test('in French the plural starts at two', () => {
  const trips = (count) => t('stats.contexts.trips', { count }).replace('\u00A0', ' ');

  expect([0, 1, 2].map(trips)).toEqual(['0 trajet', '1 trajet', '2 trajets']);
});
