/** Maps an integer to a number in [0, 1), with the finalizer of MurmurHash3. */
export function hashInteger(value) {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns seeded random choices. Neighbouring seeds give unrelated sequences. */
export function createSampler(seed) {
  let state = hashInteger(seed) * 2 ** 32;
  const getRandom = () => hashInteger((state = (state + 0x9e3779b9) | 0));
  const pickInteger = (min, max) =>
    min + Math.floor(getRandom() * (max - min + 1));
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickChance: (probability) => getRandom() < probability,
  };
}
