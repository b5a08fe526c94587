import type { Position } from '@fleet/domain';
import { featuresContaining, type RegionFeature } from '@rapideditor/country-coder';
import { LRUCache } from 'lru-cache';
import { NO_LIMIT } from './countryLimits.ts';
import { COUNTRY_TABLE } from './countryTable.ts';

/** Countries are looked up for a square at a time, some 10 km high. */
const SQUARE_DEG = 0.1;
const SQUARES_A_ROW = 360 / SQUARE_DEG;
/** The borders that we have are simplified, so a country this near might be the real one. */
const BORDER_DOUBT_DEG = 0.05;

const topLimitBySquare = new LRUCache<number, number>({ max: 50_000 });

/**
 * The highest limit on any road of the country, in km/h, and near a border that of either side.
 * `NO_LIMIT` where no speed is sure to be illegal: in Germany, at sea, in a country the table lacks.
 */
export function countryTopLimit({ lat, lon }: Position): number {
  const row = Math.floor(lat / SQUARE_DEG);
  const column = Math.floor(lon / SQUARE_DEG);
  const square = row * SQUARES_A_ROW + column;

  let kmh = topLimitBySquare.get(square);
  if (kmh === undefined) {
    kmh = topLimitAround(row * SQUARE_DEG, column * SQUARE_DEG);
    topLimitBySquare.set(square, kmh);
  }
  return kmh;
}

function topLimitAround(south: number, west: number): number {
  const lands = featuresContaining([
    west - BORDER_DOUBT_DEG,
    south - BORDER_DOUBT_DEG,
    west + SQUARE_DEG + BORDER_DOUBT_DEG,
    south + SQUARE_DEG + BORDER_DOUBT_DEG,
  ]).filter((feature) => feature.geometry);
  return lands.length > 0 ? Math.max(...lands.map(topLimitOf)) : NO_LIMIT;
}

/** `groups` runs from the smallest up, so a territory with no entry takes its country's. */
function topLimitOf({ properties: { id, groups } }: RegionFeature): number {
  const listed = [id, ...groups].find((code) => code in COUNTRY_TABLE);
  return listed ? COUNTRY_TABLE[listed].top : NO_LIMIT;
}
