import { seededRandom, type Random } from '@fleet/drives';

export function pick<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random.between(0, items.length))];
}

export function shuffled<Item>(random: Random, items: Item[]): Item[] {
  return items
    .map((item) => ({ item, place: random.between(0, 1) }))
    .sort((first, second) => first.place - second.place)
    .map(({ item }) => item);
}

/** Numbers for a part that runs beside others, so that their timing does not change its choices. */
export function branch(random: Random): Random {
  return seededRandom(random.between(0, 2 ** 31));
}
