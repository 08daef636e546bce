import {
  refusalDetailsSchema,
  UserFacingError,
  type CallableName,
  type CallableRequest,
  type CallableResponses,
} from '@tactus/core';
import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';

import { useServices } from '../config/services';
import { runOnline } from './connection';
import { ConflictError, ConnectionError } from './errors';

const DEFAULT_TIMEOUT_MS = 30_000;
const BULK_TIMEOUT_MS = 540_000;
const BULK_CALLABLES: CallableName[] = [
  'finalizeUpload',
  'copyPiece',
  'deletePiece',
  'deleteClass',
  'deleteAccount',
];

/** The SDK reports a failed fetch as `internal`. */
const CONNECTION_ERROR_CODES = ['functions/internal', 'functions/unavailable', 'functions/deadline-exceeded'];

function translateError(error: FunctionsError): Error {
  const refusal = refusalDetailsSchema.safeParse(error.details);
  const RefusalError = error.code === 'functions/aborted' ? ConflictError : UserFacingError;
  if (refusal.success) return new RefusalError(refusal.data.userMessage, { cause: error });
  return CONNECTION_ERROR_CODES.includes(error.code) ? new ConnectionError() : error;
}

export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs = BULK_CALLABLES.includes(name) ? BULK_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
): Promise<CallableResponses[Name]> {
  const callable = httpsCallable<unknown, CallableResponses[Name]>(functions, name, { timeout: timeoutMs });
  // The SDK encodes an undefined property as null; the JSON round trip omits it.
  const payload: unknown = JSON.parse(JSON.stringify(request));
  const { data } = await runOnline(() => callable(payload), timeoutMs).catch((error) =>
    Promise.reject(translateError(error)),
  );
  return data;
}

export function useCallable<Name extends CallableName>(name: Name) {
  const { functions } = useServices();
  return (request: CallableRequest<Name>) => callFunction(functions, name, request);
}
