import { mph, NO_LIMIT, type Law, type RoadKind } from './countryLimits.ts';
import { lawsOf } from './countryTable.ts';
import { MOTORWAY, type LimitedVehicle, type RoadClass } from './road.ts';
import { evidentKind, kindsNamed, OPEN_ROAD_KINDS, possibleKinds } from './roadKinds.ts';
import { IMPLICIT_VALUE, type Tags } from './tags.ts';

/** A law that gives motorways no more than this is taken to leave its faster roads to signs. */
const MODEST_MOTORWAY_KMH = 110;

/** In km/h. A van or a truck that has no figure of its own has `NO_LIMIT`. */
export interface LegalLimits extends Record<LimitedVehicle, number> {
  /** What cars have where no sign raises it. */
  unsigned: number;
  /** False where these are only the highest that the road may have. */
  isEvident: boolean;
}

/** No speed is sure to be illegal on a circuit. */
const ON_A_RACEWAY: LegalLimits = {
  car: NO_LIMIT,
  van: NO_LIMIT,
  truck: NO_LIMIT,
  unsigned: NO_LIMIT,
  isEvident: false,
};

/** What an implicit value such as `DE:urban` stands for. Null if the table lacks it. */
export function limitsNamed(value: string, tags: Tags, lawsHere: Law[]): LegalLimits | null {
  const parts = IMPLICIT_VALUE.exec(value)?.groups;
  if (!parts) return null;
  const named = lawsOf(parts.place.toUpperCase().replace(/^UK/, 'GB'));
  // `US:urban` means the law of the state that the road is in.
  const namedHere = named.filter((law) => lawsHere.includes(law));
  const laws = namedHere.length > 0 ? namedHere : named;
  return highestOf(
    laws.map((law) => onFastest(kindsNamed(parts.word.toLowerCase(), tags, law), law)),
  );
}

/** The legal limits that follow from the kind of road. */
export function limitsOfKind(tags: Tags, roadClass: RoadClass, laws: Law[]): LegalLimits | null {
  if (tags.highway === 'raceway') return ON_A_RACEWAY;
  // Its owner sets a private road's limit, so its kind tells nothing.
  if (tags.access === 'private') return topLimits(laws);
  return highestOf(
    laws.map((law) => {
      const kind = evidentKind(tags, law);
      const isSigned = kind === 'motorway' && leavesFastRoadsToSigns(law);
      return kind && !isSigned
        ? onFastest([kind], law)
        : atMost(possibleKinds(tags), roadClass, law);
    }),
  );
}

/** The highest limits on any road. Null where no speed is sure to be illegal. */
export function topLimits(laws: Law[]): LegalLimits | null {
  return highestOf(laws.map((law) => atMost(OPEN_ROAD_KINDS, MOTORWAY, law)));
}

/** An unknown limit could be the highest, so it makes the answer unknown. */
export function highestOf(choices: (LegalLimits | null)[]): LegalLimits | null {
  if (choices.length === 0 || !choices.every((limits) => limits !== null)) return null;
  return choices.reduce((first, second) => ({
    car: Math.max(first.car, second.car),
    van: Math.max(first.van, second.van),
    truck: Math.max(first.truck, second.truck),
    unsigned: Math.max(first.unsigned, second.unsigned),
    isEvident: first.isEvident && second.isEvident,
  }));
}

/** Where signs commonly raise the law's figures, a road may allow the usual speed of its class. */
function atMost(kinds: RoadKind[], { usualKmh }: RoadClass, law: Law): LegalLimits | null {
  const limits = onFastest(kinds, law);
  if (!limits) return null;
  const car = leavesFastRoadsToSigns(law) ? Math.max(limits.car, usualKmh) : limits.car;
  return { ...limits, car, isEvident: false };
}

function leavesFastRoadsToSigns(law: Law): boolean {
  return inKmh(law.car.motorway ?? 0, law) <= MODEST_MOTORWAY_KMH;
}

/** The limits on the fastest of those kinds that the law knows. Of two as fast, the later counts. */
function onFastest(kinds: RoadKind[], law: Law): LegalLimits | null {
  const figure = Math.max(...kinds.map((kind) => law.car[kind] ?? 0));
  const fastest = kinds.findLast((kind) => law.car[kind] === figure);
  if (!fastest) return null;
  return {
    car: inKmh(figure, law),
    van: inKmh(law.van?.[fastest] ?? NO_LIMIT, law),
    truck: inKmh(law.truck?.[fastest] ?? NO_LIMIT, law),
    unsigned: inKmh(figure, law),
    isEvident: true,
  };
}

function inKmh(figure: number, { unit }: Law): number {
  return unit === 'mph' ? mph(figure) : figure;
}
