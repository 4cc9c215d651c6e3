import { UserFacingError } from '../../engine/UserFacingError';
import { describeMarketError } from '../../market/describeMarketError';
import { MarketError } from '../../market/MarketError';

/** Returns a sentence for the user. The message of any other error is technical and stays hidden. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof MarketError) return `${describeMarketError(error)}.`;
  return 'That didn’t work, and nothing was changed. Try again.';
}

/** False for an expected refusal, which `describeError` explains in full. */
export function shouldLogError(error: unknown): boolean {
  if (error instanceof UserFacingError) return error.cause !== undefined;
  return !(error instanceof MarketError);
}
