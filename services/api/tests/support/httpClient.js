/** Calls an API with a token. Each call gives `{ status, headers, body }`, which `inspect` sees first. */
export function httpClient(url, token, inspect) {
  async function call(method, path, { body, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('/json');
    const reply = {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
    inspect?.(method, path, reply);
    return reply;
  }

  return {
    url,
    token,
    call,
    get: (path, query) =>
      call('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body = {}) => call('POST', path, { body }),
    put: (path, body) => call('PUT', path, { body }),
    patch: (path, body) => call('PATCH', path, { body }),
    delete: path => call('DELETE', path),
  };
}

/** A client signed in as a new guest, or with `{ email, password }`. */
export async function signIn(url, credentials, inspect) {
  const { body } = await httpClient(url, undefined, inspect).post(
    '/auth/session',
    credentials,
  );
  return { ...httpClient(url, body.token, inspect), user: body.user };
}
