/** Calls an API with a token. Each call gives `{ status, headers, body }`. */
export function httpClient(url, token) {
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
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    url,
    token,
    call,
    get: (path, query) =>
      call('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body = {}) => call('POST', path, { body }),
    put: (path, body) => call('PUT', path, { body }),
    delete: path => call('DELETE', path),
  };
}

/** A client signed in as a new guest, or with `{ email, password }`. */
export async function signIn(url, credentials) {
  const { body } = await httpClient(url).post('/auth/session', credentials);
  return { ...httpClient(url, body.token), user: body.user };
}
