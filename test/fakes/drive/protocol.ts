import type { Bytes } from '../../../src/ports/backup';

export interface FakeRequest {
  method: string;
  url: URL;
  headers: Headers;
  body: Bytes;
}

/** Thrown by a handler, and sent as an error response in Drive's format. */
export class ApiError extends Error {
  readonly status: number;

  constructor(status: number, reason: string) {
    super(reason);
    this.status = status;
  }
}

export function createJsonResponse(value: unknown, status = 200): Response {
  return new Response(JSON.stringify(value), {
    status,
    headers: { 'Content-Type': 'application/json; charset=UTF-8' },
  });
}

export function createErrorResponse(status: number, reason: string): Response {
  return createJsonResponse({ error: { code: status, message: reason, errors: [{ reason }] } }, status);
}

/** Applies a `fields` selector such as `nextPageToken,files(id,name)`, and rejects a name that `resource` lacks. */
export function selectFields(resource: object, selector: string): object {
  const values = resource as Record<string, unknown>;
  const entries = [...selector.matchAll(/(\w+)(?:\(([^)]*)\))?/g)].map(([, name = '', nestedSelector]) => {
    if (!(name in values)) throw new ApiError(400, 'invalidParameter');
    if (nestedSelector === undefined) return [name, values[name]];
    return [name, (values[name] as object[]).map((item) => selectFields(item, nestedSelector))];
  });
  return Object.fromEntries(entries);
}

export function parseMultipart({ headers, body }: FakeRequest): { metadataJson: string; content: Bytes } {
  const boundary = /^multipart\/related; boundary=([\w-]+)$/.exec(headers.get('Content-Type') ?? '')?.[1];
  const prefixPattern = new RegExp(
    `^--${boundary}\r\nContent-Type: application/json.*\r\n\r\n(.*)\r\n--${boundary}\r\nContent-Type: .+\r\n\r\n`,
  );
  const suffix = `\r\n--${boundary}--`;
  const [prefix, metadataJson] = prefixPattern.exec(new TextDecoder().decode(body.subarray(0, 8192))) ?? [];
  if (metadataJson === undefined || new TextDecoder().decode(body.subarray(-suffix.length)) !== suffix) {
    throw new ApiError(400, 'badContent');
  }
  return { metadataJson, content: body.slice(new TextEncoder().encode(prefix).length, -suffix.length) };
}
