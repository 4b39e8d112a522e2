type TextResponse = { status: number; text: string } | { status: 'timeout' | 'network-error' };

/** `timeoutMs` covers the response body too. A redirect fails, so credentials go only to `url`. */
export async function fetchText(
  url: string,
  init: Pick<RequestInit, 'method' | 'headers' | 'body'>,
  timeoutMs: number,
): Promise<TextResponse> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal, redirect: 'error' });
    return { status: response.status, text: await response.text() };
  } catch {
    return { status: signal.aborted ? 'timeout' : 'network-error' };
  }
}
