import { describeFile, type FakeDriveFile, type FileStore, getFile } from './file-store';
import { ApiError, createJsonResponse, type FakeRequest, selectFields } from './protocol';

const MAX_PAGE_SIZE = 1000;

export function createFileResponse(store: FileStore, file: FakeDriveFile, url: URL): Response {
  return createJsonResponse(selectFields(describeFile(store, file), url.searchParams.get('fields') ?? 'id,name'));
}

function listFiles(store: FileStore, query: URLSearchParams): Response {
  if (query.get('spaces') !== 'appDataFolder') throw new ApiError(403, 'insufficientPermissions');
  const pageSize = Number(query.get('pageSize') ?? 100);
  if (pageSize > MAX_PAGE_SIZE) throw new ApiError(400, 'invalid');

  const start = Number(query.get('pageToken') ?? 0);
  const end = start + Math.min(pageSize, store.maxPageSize);
  const page = {
    files: [...store.files.values()].slice(start, end).map((file) => describeFile(store, file)),
    nextPageToken: end < store.files.size ? String(end) : undefined,
  };
  return createJsonResponse(selectFields(page, query.get('fields') ?? 'nextPageToken,files(id,name)'));
}

function downloadFile({ content }: FakeDriveFile, headers: Headers): Response {
  const range = /^bytes=(\d+)-(\d+)$/.exec(headers.get('Range') ?? '');
  if (!range) return new Response(content);
  if (Number(range[1]) >= content.length) throw new ApiError(416, 'requestedRangeNotSatisfiable');
  return new Response(content.slice(Number(range[1]), Number(range[2]) + 1), { status: 206 });
}

export function handleRead(store: FileStore, { url, headers }: FakeRequest): Response {
  const query = url.searchParams;
  switch (url.pathname) {
    case '/drive/v3/about': {
      const fields = query.get('fields');
      if (fields === null) throw new ApiError(400, 'required');
      return createJsonResponse(selectFields({ user: store.user }, fields));
    }
    case '/drive/v3/files':
      return listFiles(store, query);
    case '/drive/v3/files/generateIds':
      if (query.get('space') !== 'appDataFolder') throw new ApiError(403, 'insufficientPermissions');
      return createJsonResponse({
        ids: Array.from({ length: Number(query.get('count') ?? 10) }, () => crypto.randomUUID()),
      });
    default: {
      const file = getFile(store, url.pathname.replace('/drive/v3/files/', ''));
      return query.get('alt') === 'media' ? downloadFile(file, headers) : createFileResponse(store, file, url);
    }
  }
}
