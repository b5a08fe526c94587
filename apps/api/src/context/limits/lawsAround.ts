import type { Position } from '@fleet/domain';
import { feature, featuresContaining, type RegionFeature } from '@rapideditor/country-coder';
import { LRUCache } from 'lru-cache';
import type { Law } from './countryLimits.ts';
import { COUNTRY_TABLE, lawsOf } from './countryTable.ts';
import { topLimits, type LegalLimits } from './legalLimits.ts';
import { stateLawsIn, type Box } from './stateLawsIn.ts';

/** Countries are looked up for a square at a time, some 10 km high. */
const SQUARE_DEG = 0.1;
const SQUARES_A_ROW = 360 / SQUARE_DEG;
/** The borders that we have are simplified, so a country this near might be the real one. */
const BORDER_DOUBT_DEG = 0.05;

/** Such as Bonaire's, which therefore cannot hold anywhere else in its country. */
const LAWS_WITH_BORDERS = new Set(
  [...COUNTRY_TABLE].filter(([code]) => feature(code)).map(([, law]) => law),
);

interface Square {
  laws: Law[];
  top: LegalLimits | null;
  /** Those that the table lacks. */
  unknownLands: RegionFeature[];
}

const squares = new LRUCache<number, Square>({ max: 50_000 });

/**
 * Every law that may hold at a position: near a border that of each side, and where we cannot tell
 * the province that of each province. None at sea, or in a country that the table lacks.
 */
export function lawsAround(position: Position): Law[] {
  return knownSquareAt(position)?.laws ?? [];
}

/** The highest limits under any of those laws. */
export function topLimitsAround(position: Position): LegalLimits | null {
  return knownSquareAt(position)?.top ?? null;
}

function knownSquareAt({ lat, lon }: Position): Square | null {
  const row = Math.floor(lat / SQUARE_DEG);
  const column = Math.floor(lon / SQUARE_DEG);
  const number = row * SQUARES_A_ROW + column;

  let square = squares.get(number);
  if (!square) {
    square = lookUpSquare(row * SQUARE_DEG, column * SQUARE_DEG);
    squares.set(number, square);
  }
  const isUnknown = square.unknownLands.some((land) => featuresContaining([lon, lat])[0] === land);
  return isUnknown ? null : square;
}

function lookUpSquare(south: number, west: number): Square {
  const box: Box = [
    west - BORDER_DOUBT_DEG,
    south - BORDER_DOUBT_DEG,
    west + SQUARE_DEG + BORDER_DOUBT_DEG,
    south + SQUARE_DEG + BORDER_DOUBT_DEG,
  ];
  const lands = featuresContaining(box).filter((land) => land.geometry);
  const laws = [...new Set(lands.flatMap((land) => lawsOfLand(land, box)))];
  return {
    laws,
    top: topLimits(laws),
    unknownLands: lands.filter((land) => lawsOfLand(land, box).length === 0),
  };
}

function lawsOfLand({ properties }: RegionFeature, box: Box): Law[] {
  const { id, aliases = [], groups, iso1A2, country } = properties;
  // Bermuda and Greenland make their own laws. Wales and Guadeloupe go by their country's.
  const makesOwnLaw = iso1A2 !== undefined && !groups.includes('EU');
  if (country === 'US' && !makesOwnLaw) return stateLawsIn(box);

  const smallestFirst = makesOwnLaw ? [id] : [id, ...aliases, ...groups];
  const code = smallestFirst.find((each) => COUNTRY_TABLE.has(each)) ?? id;
  return lawsOf(code).filter(
    (law) => law === COUNTRY_TABLE.get(code) || !LAWS_WITH_BORDERS.has(law),
  );
}
