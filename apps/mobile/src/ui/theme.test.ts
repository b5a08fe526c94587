import { palettes } from './theme';
import { TONES } from './tones';

const INKS = ['text', ...Object.values(TONES).map(({ ink }) => ink)];
const PAIRS = [
  ['onAccent', 'accent'],
  ...INKS.flatMap((ink) => [
    [ink, 'ground'],
    [ink, 'surface'],
  ]),
  ...Object.values(TONES).flatMap(({ ink, tint }) => [
    [ink, tint],
    ['text', tint],
    ['accent', tint],
  ]),
];

const MARKS = [
  ['panelEdge', 'ground'],
  ...['ground', 'surface', 'fill'].map((ground) => ['controlLine', ground]),
];

/** As WCAG 2 defines it. */
function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(palettes))('all %s text has a contrast of 4.5', (_scheme, colors) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});

test.each(Object.entries(palettes))(
  'in %s mode, text on Home’s header has a contrast of 4.5',
  (_scheme, { panel }) => {
    expect(INKS.filter((ink) => contrast(palettes.dark[ink], panel) < 4.5)).toEqual([]);
  },
);

test.each(Object.entries(palettes))(
  'in %s mode, the header’s edge and the rings of controls have a contrast of 3',
  (_scheme, colors) => {
    expect(MARKS.filter(([mark, ground]) => contrast(colors[mark], colors[ground]) < 3)).toEqual(
      [],
    );
  },
);
