import axios from 'axios';
import i18next from 'i18next';
import { currentSession, setSession } from './session.js';

/** An Error with a `message` to show, and the `code` and `field` of the backend's refusal if there is one. */
export const failureOf = refusal =>
  Object.assign(new Error(i18next.t('common.unreachable')), refusal);

/** Resolves to the reply's body. */
export const http = axios.create({ baseURL: '/operator' });

http.interceptors.request.use(request => {
  const token = currentSession()?.token;
  if (token) request.headers.Authorization = `Bearer ${token}`;
  request.headers['Accept-Language'] = i18next.resolvedLanguage;
  return request;
});

http.interceptors.response.use(
  response => response.data,
  ({ response }) => {
    const { error } = response?.data ?? {};
    const session = currentSession();
    if (
      response?.status === 401 &&
      error?.code !== 'wrongCredentials' &&
      session
    )
      setSession({ ...session, expired: true });
    throw failureOf(error);
  },
);

const pathOf = (table, id) => `/${table}/${encodeURIComponent(id)}`;

const headersOf = ({ version, requestKey } = {}) => ({
  headers: {
    'If-Match': version === undefined ? undefined : `"${version}"`,
    'Idempotency-Key': requestKey,
  },
});

/**
 * Adds a row, or with an `id` replaces it. `edit` is `{ version, requestKey }`: the version of the
 * table that the operator saw, and a key that stays the same when the call is sent again.
 */
export const saveRow = (table, id, values, edit) =>
  id === undefined
    ? http.post(`/${table}`, values, headersOf(edit))
    : http.put(pathOf(table, id), values, headersOf(edit));

export const removeRow = (table, id, edit) =>
  http.delete(pathOf(table, id), headersOf(edit));
