/** `get`, `post` and `patch` give the body and fail on a refusal; `send` gives the whole reply. */
export function clientFor(url, token = undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const asJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        // As browsers do. Over plain HTTP, Node offers only gzip.
        'Accept-Encoding': 'gzip, br',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(asJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: asJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  const succeeding =
    (method) =>
    async (path, body = undefined) => {
      const reply = await send(method, path, body);
      if (reply.status >= 300)
        throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    };

  return {
    token,
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
  };
}

/** For `toMatchObject` on a reply. */
export const refused = (status, code) => ({ status, body: { error: { code } } });
