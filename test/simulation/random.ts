export type Random = ReturnType<typeof seededRandom>;

/** Park and Miller's generator, which is plenty for choosing faults. */
export function seededRandom(seed: number) {
  let state = (Math.abs(seed * 7919) % 2_147_483_646) + 1;
  const fraction = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  return { between, pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item };
}
