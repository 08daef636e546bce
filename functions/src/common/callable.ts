import {
  callableRequestSchemas,
  UserFacingError,
  type CallableName,
  type CallableResponses,
  type ParsedRequest,
} from '@tactus/core';
import { onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import type * as z from 'zod';

import { verifyCaller, type Caller } from './caller';
import { Refusal } from './refusal';

// The mapped type lets TypeScript relate a generic name to its schema's output.
const requestSchemas: { [Name in CallableName]: z.ZodType<ParsedRequest<Name>> } = callableRequestSchemas;

function parseRequest<Name extends CallableName>(name: Name, data: unknown): ParsedRequest<Name> {
  const result = requestSchemas[name].safeParse(data ?? {});
  if (result.success) return result.data;
  throw new Refusal('invalid-argument', result.error.issues[0]?.message ?? result.error.message);
}

/** Defines a callable that runs `authenticate`, parses the input, and reports a `UserFacingError` as a refusal. */
export function defineCallableWithAuth<Name extends CallableName, Identity>(
  name: Name,
  options: CallableOptions,
  authenticate: (request: CallableRequest<unknown>) => Identity | Promise<Identity>,
  handleRequest: (request: ParsedRequest<Name>, identity: Identity) => Promise<CallableResponses[Name]>,
) {
  return onCall<unknown, Promise<CallableResponses[Name]>>(options, async (request) => {
    const identity = await authenticate(request);
    try {
      return await handleRequest(parseRequest(name, request.data), identity);
    } catch (error) {
      throw error instanceof UserFacingError ? new Refusal('failed-precondition', error.message) : error;
    }
  });
}

/** Defines a callable for signed-in users whose account still accepts their ID token. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  options: CallableOptions,
  handleRequest: (request: ParsedRequest<Name>, caller: Caller) => Promise<CallableResponses[Name]>,
) {
  return defineCallableWithAuth(name, options, verifyCaller, handleRequest);
}
