import type { BackupPorts, Bytes, GoogleAuth } from '../../ports/backup';
import type { Network } from '../../ports/device';
import { BackupError, type BackupFailure, hasFailure } from '../backup-error';
import { DriveHttpError, type DriveResponse, HTTP_STATUS, readResponse } from './drive-response';

const DRIVE_ORIGIN = 'https://www.googleapis.com';
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_RETRY_COUNT = 3;
const BASE_BACKOFF_MS = 1000;

export interface DriveDependencies extends Pick<BackupPorts, 'fetch' | 'sleep'> {
  googleAuth: Pick<GoogleAuth, 'getAccessToken'>;
  network: Pick<Network, 'isOnline'>;
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: Bytes;
}

export interface DriveTransport {
  /** Sends `request`, and once more with a new token after a 401. Every failure is a `BackupError`. */
  sendRequest(request: DriveRequest): Promise<DriveResponse>;
  /** Repeats `attempt` with exponential backoff while it fails for a temporary reason. It must be idempotent. */
  withRetries<Result>(attempt: (retryCount: number) => Promise<Result>): Promise<Result>;
}

export function buildDriveUrl(path: string, parameters: Record<string, string>): string {
  return `${DRIVE_ORIGIN}${path}?${new URLSearchParams(parameters).toString()}`;
}

/** Rejects at the time limit even if `work` ignores the signal, as a token request does. */
function withTimeout<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => {
      reject(new BackupError('timeout'));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    work(controller.signal)
      .finally(() => clearTimeout(timeout))
      .then(resolve, reject);
  });
}

export function createDriveTransport({ fetch, sleep, googleAuth, network }: DriveDependencies): DriveTransport {
  let accessToken: string | null = null;
  let rejectedToken: string | undefined;

  /** Applies the timeout to `call`, and reports its rejection as `failure` or, without a connection, as `offline`. */
  async function callGoogle<Result>(
    failure: BackupFailure,
    call: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await withTimeout(call);
    } catch (error) {
      if (error instanceof BackupError) throw error;
      throw new BackupError((await network.isOnline()) ? failure : 'offline', error);
    }
  }

  async function sendOnce({ url, ...request }: DriveRequest): Promise<DriveResponse> {
    // A token failure is not retried, because on Android each attempt can open a consent screen.
    accessToken ??= await callGoogle('tokenUnavailable', () => googleAuth.getAccessToken(rejectedToken));
    if (accessToken === null) throw new BackupError('signInRequired');

    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    const response = await callGoogle('unreachable', async (signal) =>
      // A resumable upload answers 308, which must not be followed as a redirect.
      readResponse(await fetch(url, { ...request, headers, signal, redirect: 'manual' })),
    );
    if (response.status === HTTP_STATUS.unauthorized) {
      rejectedToken = accessToken;
      accessToken = null;
    }
    return response;
  }

  return {
    async sendRequest(request) {
      let response = await sendOnce(request);
      if (response.status === HTTP_STATUS.unauthorized) response = await sendOnce(request);
      if (response.status >= HTTP_STATUS.badRequest) throw new DriveHttpError(response);
      return response;
    },
    async withRetries(attempt) {
      for (let retryCount = 0; ; retryCount++) {
        try {
          return await attempt(retryCount);
        } catch (error) {
          if (retryCount === MAX_RETRY_COUNT || !hasFailure(error, 'driveBusy', 'unreachable')) throw error;
          await sleep((2 ** retryCount + Math.random()) * BASE_BACKOFF_MS);
        }
      }
    },
  };
}
