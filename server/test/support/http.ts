/** Each call answers `{status, body, headers}`. A string body is sent as it is. */
export const httpAs = (urlOf: () => string, token?: string) => {
  const request = async (method, path, body?, headers = {}) => {
    const response = await fetch(urlOf() + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? JSON.parse(text) : text,
      headers: response.headers,
    };
  };
  return {
    request,
    get: path => request('GET', path),
    post: (path, body?) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: path => request('DELETE', path),
  };
};
