/** An error whose `message` is written for the user. The technical detail goes in `cause`. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}
