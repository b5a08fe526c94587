import { METRES_PER_DEGREE, metresBetween, type Position } from '@fleet/domain';

/** Each place joins the first group that began within reach of it, so no two groups begin that near. */
export function groupNearby<Place extends Position>(places: Place[], reachM: number): Place[][] {
  const reachDeg = reachM / METRES_PER_DEGREE;
  const groups: Place[][] = [];
  for (const place of places) {
    // The latitude alone rules most groups out, and costs far less than a distance.
    const near = groups.find(
      (group) =>
        Math.abs(group[0].lat - place.lat) < reachDeg && metresBetween(group[0], place) < reachM,
    );
    if (near) near.push(place);
    else groups.push([place]);
  }
  return groups;
}
