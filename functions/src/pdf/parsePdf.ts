import { fork } from 'node:child_process';

import { UNREADABLE_PDF_MESSAGE } from '@tactus/core';

import { Refusal } from '../common/refusal';
import { RESOURCE_LIMIT_MESSAGE, type ParsedPdf, type ParseRequest, type ParseResponse } from './protocol';

export const PARSE_TIMEOUT_MS = 45_000;

/**
 * Checks a PDF and extracts its page ranges in a child process, which is killed at the time or memory
 * limit. The child's environment is empty, so the parser of untrusted input holds no secret.
 */
export function parsePdf(request: ParseRequest): Promise<ParsedPdf[]> {
  const parser = fork(new URL('./parserProcess.js', import.meta.url), {
    env: {},
    execArgv: [],
    serialization: 'advanced',
  });
  const timeout = setTimeout(() => parser.kill('SIGKILL'), PARSE_TIMEOUT_MS);
  return new Promise<ParsedPdf[]>((resolve, reject) => {
    parser.once('message', (response: ParseResponse) => {
      if ('pdfs' in response) resolve(response.pdfs);
      else reject(new Refusal('invalid-argument', response.userMessage));
    });
    parser.once('exit', (_exitCode, signal) => {
      reject(new Refusal('invalid-argument', signal ? RESOURCE_LIMIT_MESSAGE : UNREADABLE_PDF_MESSAGE));
    });
    parser.on('error', reject);
    parser.send(request);
  }).finally(() => {
    clearTimeout(timeout);
    parser.kill('SIGKILL');
  });
}
