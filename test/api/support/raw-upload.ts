import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { json } from 'node:stream/consumers';

const BOUNDARY = 'test-boundary';

/** Opens a multipart upload and writes the file part's headers, but neither its bytes nor its end. */
export function openUpload(url: string, token: string, headers = {}) {
  const request = sendHttpRequest(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
      ...headers,
    },
  });
  request.write(
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n`,
  );
  return {
    /** Resolves with the JSON response, or with the error of a closed connection. */
    result: once(request, 'response').then(
      ([response]) => json(response),
      (error) => error,
    ),
    writeBytes: (bytes: Uint8Array) => new Promise((resolve) => request.write(bytes, resolve)),
    disconnect: () => void request.destroy(),
  };
}
