import * as v from 'valibot';
import { decodeText } from '../../lib/bytes';
import { parseJson } from '../../lib/parse-json';
import type { Bytes } from '../../ports/backup';
import { BackupError, type BackupFailure } from '../backup-error';

export const HTTP_STATUS = {
  ok: 200,
  noContent: 204,
  resumeIncomplete: 308,
  badRequest: 400,
  unauthorized: 401,
  notFound: 404,
  conflict: 409,
  tooManyRequests: 429,
  serverError: 500,
};

const FAILURES_BY_REASON: Record<string, BackupFailure> = {
  rateLimitExceeded: 'driveBusy',
  userRateLimitExceeded: 'driveBusy',
  dailyLimitExceeded: 'driveBusy',
  storageQuotaExceeded: 'driveFull',
  insufficientPermissions: 'scopeNotGranted',
  accessNotConfigured: 'driveDisabled',
  domainPolicy: 'blockedByAdmin',
};
const FAILURES_BY_STATUS: Record<number, BackupFailure> = {
  [HTTP_STATUS.unauthorized]: 'signInRequired',
  [HTTP_STATUS.notFound]: 'notFound',
  [HTTP_STATUS.tooManyRequests]: 'driveBusy',
};

const ERROR_SCHEMA = v.object({ error: v.object({ errors: v.array(v.object({ reason: v.string() })) }) });

/** Drive sends 64-bit integers, and every app property, as strings. */
export const NUMBER_TEXT_SCHEMA = v.pipe(v.string(), v.toNumber());

export const FILE_SCHEMA = v.object({
  id: v.string(),
  name: v.string(),
  /** RFC 3339, by Drive's clock. */
  modifiedTime: v.string(),
  size: v.optional(NUMBER_TEXT_SCHEMA, '0'),
  sha256Checksum: v.optional(v.string()),
  appProperties: v.optional(v.record(v.string(), v.string()), {}),
});
/** Drive returns only the fields that a request names. */
export const FILE_FIELDS = Object.keys(FILE_SCHEMA.entries).join(',');

export type DriveFile = v.InferOutput<typeof FILE_SCHEMA>;

export interface DriveResponse {
  status: number;
  headers: Headers;
  body: Bytes;
}

function hasTruncatedJson({ status, headers, body }: DriveResponse): boolean {
  const isEmptyByDesign =
    status === HTTP_STATUS.noContent ||
    status === HTTP_STATUS.resumeIncomplete ||
    headers.get('Content-Length') === '0';
  const isJson = headers.get('Content-Type')?.startsWith('application/json') ?? false;
  return isJson && !isEmptyByDesign && parseJson(v.unknown(), decodeText(body)) === undefined;
}

/** Rejects if a JSON body is cut short: when a connection drops, Android's `fetch` resolves with what had arrived. */
export async function readResponse(response: Response): Promise<DriveResponse> {
  const result = {
    status: response.status,
    headers: response.headers,
    body: new Uint8Array(await response.arrayBuffer()),
  };
  if (hasTruncatedJson(result)) throw new Error(`The JSON body ends after ${result.body.length} bytes`);
  return result;
}

function classifyResponse({ status, body }: DriveResponse): BackupFailure {
  if (status >= HTTP_STATUS.serverError) return 'driveBusy';
  const reason = parseJson(ERROR_SCHEMA, decodeText(body))?.error.errors[0]?.reason ?? '';
  return FAILURES_BY_REASON[reason] ?? FAILURES_BY_STATUS[status] ?? 'unexpectedResponse';
}

/** A response with a 4xx or 5xx status. */
export class DriveHttpError extends BackupError {
  readonly status: number;

  constructor(response: DriveResponse) {
    super(classifyResponse(response));
    this.status = response.status;
  }
}

export function parseResponse<Value>(schema: v.GenericSchema<unknown, Value>, response: DriveResponse): Value {
  const value = parseJson(schema, decodeText(response.body));
  if (value === undefined) throw new BackupError('unexpectedResponse');
  return value;
}
