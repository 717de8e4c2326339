export const MAX_SOURCE_BYTES = 64 * 2 ** 20;

/** Requests a live source. No error message contains the URL, which often holds an API key. */
export async function fetchSource(sourceUrl: string, signal: AbortSignal): Promise<Response> {
  const url = new URL(sourceUrl);
  const headers = new Headers();
  // fetch rejects a URL that has credentials, and quotes that URL in its error.
  if (url.username || url.password) {
    const credentials = decodeURIComponent(`${url.username}:${url.password}`);
    headers.set('authorization', `Basic ${Buffer.from(credentials).toString('base64')}`);
    url.username = '';
    url.password = '';
  }
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`The source answered with HTTP status ${response.status}`);
  return new Response(response.body?.pipeThrough(createSizeLimit()));
}

/** Counts the bytes after decompression, which Content-Length does not. */
function createSizeLimit(): TransformStream<Uint8Array, Uint8Array> {
  let sizeBytes = 0;
  return new TransformStream({
    transform(chunk, controller) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_SOURCE_BYTES)
        throw new Error(`The response exceeds ${MAX_SOURCE_BYTES} bytes`);
      controller.enqueue(chunk);
    },
  });
}
