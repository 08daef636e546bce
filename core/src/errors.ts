/** An error whose message is written for the app's users and is shown unchanged. */
export class UserFacingError extends Error {}
