import type { CloudPosition } from './cloud';
import type { Comparison } from './comparison';

export type Structure = 'bullish' | 'bearish' | 'neutral';

export interface StructureConditions {
  cloudPosition: CloudPosition;
  tenkanVsKijun: Comparison;
  /** The last close against the close 26 bars earlier. */
  laggingVsPrice: Comparison;
}

export type StructureCondition = keyof StructureConditions;

const CONDITION_NAMES: readonly StructureCondition[] = [
  'cloudPosition',
  'tenkanVsKijun',
  'laggingVsPrice',
];

export interface FormingStructure {
  structure: 'bullish' | 'bearish';
  missingCondition: StructureCondition;
}

function findMissingConditions(
  conditions: StructureConditions,
  structure: 'bullish' | 'bearish',
): StructureCondition[] {
  const requiredValue = structure === 'bullish' ? 'above' : 'below';
  return CONDITION_NAMES.filter((name) => conditions[name] !== requiredValue);
}

export function getStructure(conditions: StructureConditions): Structure {
  if (findMissingConditions(conditions, 'bullish').length === 0) return 'bullish';
  return findMissingConditions(conditions, 'bearish').length === 0 ? 'bearish' : 'neutral';
}

/** Returns the structure that meets exactly two of its three conditions, if there is one. */
export function findFormingStructure(conditions: StructureConditions): FormingStructure | null {
  for (const structure of ['bullish', 'bearish'] as const) {
    const missingConditions = findMissingConditions(conditions, structure);
    if (missingConditions.length === 1) {
      return { structure, missingCondition: missingConditions[0]! };
    }
  }
  return null;
}
