import type { ErrorCode } from '@cuadre/core';
import { createErrorResponse } from '../../fake-server/index.ts';
import type { Interceptor } from './test-device.ts';

/** Applies `interceptor` to the first `requestCount` requests whose path starts with `pathPrefix`. */
function interceptPath(
  pathPrefix: string,
  requestCount: number,
  interceptor: Interceptor,
): Interceptor {
  let remainingCount = requestCount;
  return (request, send) => {
    if (remainingCount === 0 || !request.path.startsWith(pathPrefix)) return send();
    remainingCount -= 1;
    return interceptor(request, send);
  };
}

export function failRequests(
  pathPrefix: string,
  code: ErrorCode,
  { requestCount = Infinity, headers = {} } = {},
) {
  return interceptPath(pathPrefix, requestCount, () => createErrorResponse(code, headers));
}

/** The server processes the next request, but its answer never arrives. */
export function loseNextAnswer(pathPrefix: string) {
  return interceptPath(pathPrefix, 1, (_request, send) => {
    send();
    return null;
  });
}

/** The server processes the next request, and its answer arrives when `release` is called. */
export function holdNextAnswer(pathPrefix: string) {
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const interceptor = interceptPath(pathPrefix, 1, async (_request, send) => {
    const answer = send();
    await released;
    return answer;
  });
  return { interceptor, release };
}
