import type { BackupPorts, Bytes, GoogleAuth } from '../../ports/backup';
import type { Network } from '../../ports/device';
import { BackupError, type BackupFailure, hasFailure } from '../backup-error';
import { DriveHttpError, type DriveResponse, HTTP_STATUS, readResponse } from './drive-response';

const DRIVE_ORIGIN = 'https://www.googleapis.com';
const REQUEST_TIMEOUT_MS = 30_000;
const BASE_BACKOFF_MS = 1000;

interface RetryPolicy {
  maxRetryCount: number;
  failures: BackupFailure[];
}

/** Until Drive has answered there is no progress to lose, so the owner is told soon. */
const FIRST_CONTACT_POLICY: RetryPolicy = { maxRetryCount: 3, failures: ['driveBusy', 'unreachable'] };
/** Mobile data drops out for seconds at a time. These retries span more than a minute. */
const TRANSFER_POLICY: RetryPolicy = { maxRetryCount: 6, failures: ['driveBusy', 'unreachable', 'timeout', 'offline'] };

export interface DriveDependencies extends Pick<BackupPorts, 'fetch' | 'sleep' | 'startTimer'> {
  googleAuth: Pick<GoogleAuth, 'getAccessToken'>;
  network: Pick<Network, 'isOnline'>;
  signal?: AbortSignal;
}

export interface DriveRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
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

export function buildDriveUrl(path: string, parameters?: Record<string, string>): string {
  return DRIVE_ORIGIN + path + (parameters ? `?${new URLSearchParams(parameters).toString()}` : '');
}

/** Rejects with `failure` as soon as `signal` is aborted, even if `work` goes on. */
function raceAbort<Result>(
  signal: AbortSignal | undefined,
  failure: BackupFailure,
  work: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new BackupError(failure));
    if (signal?.aborted) return handleAbort();
    signal?.addEventListener('abort', handleAbort);
    work()
      .finally(() => signal?.removeEventListener('abort', handleAbort))
      .then(resolve, reject);
  });
}

export function createDriveTransport(dependencies: DriveDependencies): DriveTransport {
  const { fetch, sleep, startTimer, googleAuth, network, signal: cancelSignal } = dependencies;
  let accessToken: string | null = null;
  let rejectedToken: string | undefined;
  let retryPolicy = FIRST_CONTACT_POLICY;

  /** Applies the timeout and cancellation to `call`. Without a connection, its rejection is reported as `offline`. */
  async function callGoogle<Result>(
    failures: { onRejection: BackupFailure; onTimeout: BackupFailure },
    call: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const { signal } = controller;
    const cancelTimer = startTimer(REQUEST_TIMEOUT_MS, () => controller.abort());
    try {
      return await raceAbort(cancelSignal, 'cancelled', () =>
        raceAbort(signal, failures.onTimeout, () => call(signal)),
      );
    } catch (error) {
      controller.abort();
      if (error instanceof BackupError) throw error;
      throw new BackupError((await network.isOnline()) ? failures.onRejection : 'offline', error);
    } finally {
      cancelTimer();
    }
  }

  async function sendOnce({ url, ...request }: DriveRequest): Promise<DriveResponse> {
    // `tokenUnavailable` is never retried, because on Android each attempt can open a consent screen.
    accessToken ??= await callGoogle({ onRejection: 'tokenUnavailable', onTimeout: 'tokenUnavailable' }, () =>
      googleAuth.getAccessToken(rejectedToken),
    );
    if (accessToken === null) throw new BackupError('signInRequired');

    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    const response = await callGoogle({ onRejection: 'unreachable', onTimeout: 'timeout' }, async (signal) =>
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
      retryPolicy = TRANSFER_POLICY;
      return response;
    },
    async withRetries(attempt) {
      for (let retryCount = 0; ; retryCount++) {
        try {
          return await attempt(retryCount);
        } catch (error) {
          if (retryCount >= retryPolicy.maxRetryCount || !hasFailure(error, ...retryPolicy.failures)) throw error;
          await raceAbort(cancelSignal, 'cancelled', () => sleep((2 ** retryCount + Math.random()) * BASE_BACKOFF_MS));
        }
      }
    },
  };
}
