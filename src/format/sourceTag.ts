import type { SourceId } from '../engine/instrument';
import { SOURCE_NAMES } from './labels';

/** Names the source that supplied the data, and marks one that is not the primary. */
export function formatSourceTag(primarySource: SourceId, usedSource: SourceId | null): string {
  if (usedSource === null || usedSource === primarySource) return SOURCE_NAMES[primarySource];
  return `${SOURCE_NAMES[usedSource]} · fallback`;
}
