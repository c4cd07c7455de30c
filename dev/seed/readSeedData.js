import { readFileSync } from 'node:fs';

/** Returns the contents of data/`name`.json. Its businesses and people are fictional. */
export function readSeedData(name) {
  return JSON.parse(readFileSync(new URL(`data/${name}.json`, import.meta.url)));
}
