import type { Position } from '@fleet/domain';
import { roadSpeedUnit } from '@rapideditor/country-coder';
import { ROAD_CLASSES, type Road, type RoadClass } from './road.ts';
import { lawsAround } from './lawsAround.ts';
import { limitsGoing } from './limitsGoing.ts';
import { differsByDirection, isBeingBuilt, oneWayDirection, type Tags } from './tags.ts';

const CLASS_BY_HIGHWAY = new Map<string | undefined, RoadClass>(
  ROAD_CLASSES.map((roadClass) => [roadClass.highway, roadClass]),
);

/** Undefined for a way that is not a road. One being built may have opened since the extract. */
export function roadClassOf(tags: Tags): RoadClass | undefined {
  if (tags.area === 'yes') return undefined;
  return CLASS_BY_HIGHWAY.get(isBeingBuilt(tags) ? (tags.construction ?? 'road') : tags.highway);
}

export function roadFromTags(tags: Tags, position: Position): Road | null {
  const roadClass = roadClassOf(tags);
  if (!roadClass) return null;

  const onlyDirection = oneWayDirection(tags);
  const way = {
    tags,
    roadClass,
    position,
    laws: lawsAround(position),
    isSignedInMph: roadSpeedUnit([position.lon, position.lat]) === 'mph',
  };
  const forward = limitsGoing('forward', way);
  const backward = differsByDirection(tags) ? limitsGoing('backward', way) : forward;
  return {
    roadClass,
    forward: onlyDirection === 'backward' ? null : forward,
    backward: onlyDirection === 'forward' ? null : backward,
  };
}
