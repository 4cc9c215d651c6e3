import { getUniform } from '../../dev/sampleMarket/random';

export function createRandom(seed: number) {
  let drawCount = 0;
  const drawInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(getUniform(seed, ++drawCount) * (maximum - minimum + 1));
  const drawItem = <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)]!;
  return { drawInteger, drawItem };
}

export type Random = ReturnType<typeof createRandom>;
