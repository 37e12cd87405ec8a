import axios from 'axios';
import i18next from 'i18next';
import { currentSession, setSession } from './session.js';

/** Resolves to the reply's body. A failure has a `message` to show. */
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
    const { code, message } = response?.data?.error ?? {};
    const session = currentSession();
    if (response?.status === 401 && code !== 'wrongCredentials' && session)
      setSession({ ...session, expired: true });
    throw new Error(message ?? i18next.t('common.unreachable'));
  },
);

const pathOf = (table, id) => `/${table}/${encodeURIComponent(id)}`;

/** Adds a row, or with an `id` replaces it. */
export const saveRow = (table, id, values) =>
  id === undefined
    ? http.post(`/${table}`, values)
    : http.put(pathOf(table, id), values);

export const removeRow = (table, id) => http.delete(pathOf(table, id));
