const WEEKDAYS_PER_YEAR = 261;

/** Every path returns to 0 at multiples of this many weekdays, so no date has absurd prices. */
const LONGEST_WAVELENGTH = 1024;
const SHORTEST_WAVELENGTH = 1 / 256;

/** FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return mixBits(hash);
}

/**
 * A Brownian path with an annual variance of 1, at `time` weekdays from its origin. Lévy's
 * construction, a sum of ever narrower tents, gives any point without generating the earlier ones.
 */
export function sampleBrownianPath(seed: number, time: number): number {
  let value = 0;
  let levelSeed = seed;
  for (let wavelength = LONGEST_WAVELENGTH; wavelength >= SHORTEST_WAVELENGTH; wavelength /= 2) {
    const cellIndex = Math.floor(time / wavelength);
    const fraction = time / wavelength - cellIndex;
    if (fraction === 0) break;
    levelSeed = mixBits(levelSeed + 1);
    const tentHeight = Math.sqrt(wavelength) * Math.min(fraction, 1 - fraction);
    value += tentHeight * sampleNormal(levelSeed + Math.imul(cellIndex, 0x9e3779b1));
  }
  return value / Math.sqrt(WEEKDAYS_PER_YEAR);
}

export function convertToYears(time: number): number {
  return time / WEEKDAYS_PER_YEAR;
}

/** The sum of a hash's four bytes is close enough to a normal distribution. */
function sampleNormal(seed: number): number {
  const hash = mixBits(seed);
  const byteSum = (hash & 255) + ((hash >>> 8) & 255) + ((hash >>> 16) & 255) + (hash >>> 24);
  return (byteSum - 510) / 147.8;
}

/** MurmurHash3's finalizer. */
function mixBits(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}
