import { KM_PER_MILE } from '@fleet/domain';

export const NO_LIMIT = Infinity;
/** No law puts a figure on "walking pace". This is the top of the range that courts have allowed. */
export const WALKING_PACE_KMH = 15;

export const mph = (miles: number): number => miles * KM_PER_MILE;

export type RoadKind =
  | 'livingStreet'
  | 'cycleStreet'
  | 'urban'
  /** An avenue or a through road in a town. */
  | 'urbanMain'
  /** Also any road of which the law says nothing more. */
  | 'rural'
  /** A national or numbered road. */
  | 'ruralMain'
  /** A single carriageway with two lanes or more each way. */
  | 'wide'
  | 'dual'
  | 'motorroad'
  | 'motorway';

type Figures = Partial<Record<RoadKind, number>>;

/**
 * The limits that hold in one place where no sign gives another, for the kinds of road that its law
 * tells apart. A figure that is too low blames a driver wrongly, so where the law goes by something
 * more, such as the season, the surface, a weight or a trailer, this holds the highest.
 */
export interface Law {
  name: string;
  /** Otherwise km/h. */
  unit?: 'mph';
  car: Figures;
  /** These hold under any sign, and only where they are below the road's limit. */
  van?: Figures;
  /** The same, for every goods vehicle over 3.5 t. */
  truck?: Figures;
}
