import { createHash } from "node:crypto";

/** A pseudorandom generator. The same `seed` gives the same sequence on every machine. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    return createHash("sha256").update(`${seed}/${drawCount}`).digest().readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,

    pickItem<TItem>(items: readonly TItem[]): TItem {
      const item = items[drawInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError("items must not be empty.");
      return item;
    },
  };
}

export type Random = ReturnType<typeof createRandom>;
