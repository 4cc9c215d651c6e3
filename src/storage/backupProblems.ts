import { MAX_INSTRUMENT_COUNT } from '../engine/instrument';
import type { CollectionName } from './integrity';
import type { DocumentProblem } from './userDataDocument';

const COLLECTION_LABELS: Record<CollectionName, string> = {
  instruments: 'instruments',
  alerts: 'alerts',
  signals: 'signals',
  signalCursors: 'favourites',
  positions: 'positions',
};

/** Returns "“quantity” in entry 3 of “positions”" for the path `['positions', 2, 'quantity']`. */
function formatFieldPath(path: readonly (string | number)[]): string {
  return path.reduce<string>((parent, segment) => {
    if (typeof segment === 'number') return `entry ${segment + 1} of ${parent}`;
    return parent === '' ? `“${segment}”` : `“${segment}” in ${parent}`;
  }, '');
}

/** Returns the user's message for a backup file that has `problem`. */
export function describeBackupProblem(problem: DocumentProblem): string {
  switch (problem.kind) {
    case 'newer_version':
      return 'This backup is from a newer version of Tenki. Update the app, then restore it.';
    case 'too_many_instruments':
      return `This backup has ${problem.instrumentCount} instruments, and Tenki can watch up to ${MAX_INSTRUMENT_COUNT}.`;
    case 'invalid_field':
      return `This backup is damaged: ${formatFieldPath(problem.path)} is missing or invalid.`;
    case 'duplicate_id':
      return `This backup is damaged: its ${COLLECTION_LABELS[problem.collection]} list “${problem.id}” twice.`;
    case 'missing_instrument':
      return `This backup is damaged: its ${COLLECTION_LABELS[problem.collection]} name ${problem.instrumentId}, which isn’t among its instruments.`;
    case 'currency_mismatch':
      return `This backup is damaged: a position in ${problem.instrumentId} has the currency ${problem.currency}.`;
  }
}
