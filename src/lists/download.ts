import ky, { HTTPError } from 'ky';
import { InputError } from '../model/errors';
import { SECOND } from '../model/time';

export const TIME_LIMIT = 15 * SECOND;

/** Left to itself, iOS would send the versions of the app and the system, and the user's languages. */
export const ANONYMOUS_HEADERS = {
  'user-agent': 'PrivacyBlocker',
  'accept-language': '*',
  'cache-control': 'no-cache',
};

interface DownloadOptions {
  fetch: typeof fetch;
  maxBytes: number;
  /** For the whole download: its retries and its body too. */
  timeLimit?: number;
  onBytes?(received: number): void;
}

const refusedWith = (status: number) =>
  new InputError(`The server did not send the file (status ${status}).`);

async function request(url: string, { fetch }: DownloadOptions, signal: AbortSignal) {
  const response = await ky(url, {
    // Not ky's own `signal`: on a retry ky calls its throwIfAborted, which React Native lacks.
    fetch: (input) => fetch(input, { signal }),
    credentials: 'omit',
    headers: ANONYMOUS_HEADERS,
    // ky's timer stops at the headers.
    timeout: false,
    retry: {
      limit: 2,
      maxRetryAfter: SECOND,
      shouldRetry: () => (signal.aborted ? false : undefined),
    },
  }).catch((error) => {
    throw error instanceof HTTPError
      ? refusedWith(error.response.status)
      : new InputError('The server could not be reached. Check your internet connection.');
  });
  if (response.status !== 200) throw refusedWith(response.status);
  return response;
}

async function readBody(response: Response, { maxBytes, onBytes }: DownloadOptions) {
  const reader = response.body?.getReader();
  const readChunk = () =>
    reader?.read().catch(() => {
      throw new InputError('The connection was lost during the download.');
    });
  const bytes = new Uint8Array(maxBytes);
  let received = 0;
  for (let chunk = await readChunk(); chunk?.value; chunk = await readChunk()) {
    if (received + chunk.value.length > maxBytes) {
      throw new InputError('The file is larger than it should be.');
    }
    bytes.set(chunk.value, received);
    received += chunk.value.length;
    onBytes?.(received);
  }
  if (received === 0) throw new InputError('The server sent an empty file.');
  return received === maxBytes ? bytes : bytes.slice(0, received);
}

/** Fetches a public file. Every failure is an `InputError` that says what happened. */
export async function download(url: string, options: DownloadOptions): Promise<Uint8Array> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), options.timeLimit ?? TIME_LIMIT);
  try {
    return await readBody(await request(url, options, controller.signal), options);
  } catch (error) {
    if (controller.signal.aborted) throw new InputError('The download took too long.');
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
