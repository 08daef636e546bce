// Entry point of the child process that `parsePdf` starts.

import { Worker } from 'node:worker_threads';

import { LOCKED_PDF_MESSAGE, UNREADABLE_PDF_MESSAGE, UserFacingError } from '@tactus/core';

import type { ParseRequest, ParseResponse } from './protocol';
import { splitPdf } from './splitPdf';

function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const needsPassword = error instanceof Error && error.name === 'PasswordException';
  return needsPassword ? LOCKED_PDF_MESSAGE : UNREADABLE_PDF_MESSAGE;
}

async function handleRequest(request: ParseRequest): Promise<ParseResponse> {
  try {
    return { pdfs: await splitPdf(request) };
  } catch (error) {
    return { userMessage: getUserMessage(error) };
  }
}

new Worker(new URL('./memoryWatchdog.js', import.meta.url)).unref();

process.on('message', async (request: ParseRequest) => process.send?.(await handleRequest(request)));
