/** Returns a number in (0, 1) that depends only on `seed` and `index`. */
export function getUniform(seed: number, index: number): number {
  let hash = Math.imul(seed ^ Math.imul(index, 0x9e3779b1), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 13), 0x27d4eb2f);
  return (((hash ^ (hash >>> 16)) >>> 0) + 0.5) / 2 ** 32;
}

/** Returns an exponentially distributed number with mean 1. */
export function getExponential(seed: number, index: number): number {
  return -Math.log(getUniform(seed, index));
}

/** Returns a bell-distributed number with mean 0, deviation 1 and heavy tails. */
export function getDeviation(seed: number, index: number): number {
  const uniform = getUniform(seed, index);
  return (Math.log(uniform / (1 - uniform)) * Math.sqrt(3)) / Math.PI;
}

/** Derives an independent seed from `seed` and `index`. */
export function deriveSeed(seed: number, index: number): number {
  return Math.floor(getUniform(seed, index) * 2 ** 31);
}

export function createSeed(text: string): number {
  return [...text].reduce((seed, character) => deriveSeed(seed, character.charCodeAt(0)), 1);
}
