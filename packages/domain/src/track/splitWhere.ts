/** The items in unbroken runs, with a cut between each two neighbours that are apart. */
export function splitWhere<Item>(
  items: Item[],
  areApart: (last: Item, next: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || areApart(items[index - 1], item)) runs.push([item]);
    else runs[runs.length - 1].push(item);
  });
  return runs;
}
