import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export type Random = ReturnType<typeof createRandom>;

/** Generators with the same `seed` and a different `streamIndex` are independent. */
export function createRandom(seed: number, streamIndex = 0) {
  const generator = xoroshiro128plus(seed);
  for (let index = 0; index <= streamIndex; index++) generator.jump();
  const nextInteger = (min: number, max: number) =>
    uniformInt(generator, min, max);
  return {
    nextInteger,
    nextBoolean: (percentTrue: number) => nextInteger(1, 100) <= percentTrue,
    nextBytes: (length: number) =>
      new Uint8Array(length).map(() => nextInteger(0, 255)),
  };
}
