import type { Position } from '@fleet/domain';
import { roadSpeedUnit } from '@rapideditor/country-coder';
import { ROAD_CLASSES, type Road, type RoadClass } from './road.ts';
import { countryTopLimit } from './countryTopLimit.ts';
import { limitsGoing } from './limitsGoing.ts';
import { isBeingBuilt, type Direction, type Tags } from './tags.ts';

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
  const setting = {
    isSignedInMph: roadSpeedUnit([position.lon, position.lat]) === 'mph',
    mayBeDual: onlyDirection !== null || isBuiltForSpeed(tags),
    countryTopKmh: countryTopLimit(position),
  };
  return {
    roadClass,
    forward: onlyDirection === 'backward' ? null : limitsGoing('forward', tags, setting),
    backward: onlyDirection === 'forward' ? null : limitsGoing('backward', tags, setting),
  };
}

/** An expressway, or a road with two lanes in one direction. */
function isBuiltForSpeed(tags: Tags): boolean {
  const most = (key: string): number =>
    Math.max(0, ...(tags[key]?.match(/\d+/g) ?? []).map(Number));
  const lanesOneWay = Math.max(most('lanes') / 2, most('lanes:forward'), most('lanes:backward'));
  return (
    lanesOneWay >= 2 || [tags.motorroad, tags.expressway, tags.dual_carriageway].includes('yes')
  );
}

function oneWayDirection({ oneway, highway, junction }: Tags): Direction | null {
  if (oneway === '-1') return 'backward';
  if (oneway !== undefined) return ['yes', 'true', '1'].includes(oneway) ? 'forward' : null;
  return highway === 'motorway' || junction === 'roundabout' ? 'forward' : null;
}
