import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

setFlagsFromString('--expose-gc');

/** The flag defines `gc` only in contexts that are created after it. */
export const collectGarbage: () => void = runInNewContext('gc');

export function measureHeapBytes() {
  collectGarbage();
  return process.memoryUsage().heapUsed;
}
