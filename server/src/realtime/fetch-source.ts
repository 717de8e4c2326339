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
  return response;
}
