import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

/** A callable error whose `userMessage` the app shows unchanged. */
export class Refusal extends HttpsError {
  constructor(code: FunctionsErrorCode, userMessage: string) {
    super(code, userMessage, { userMessage });
  }
}
