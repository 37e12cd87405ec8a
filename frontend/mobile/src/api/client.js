import { isPlainObject } from '@reduxjs/toolkit';
import axios from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { AppState, Platform } from 'react-native';
import { env } from '@/config/env';
import { i18n } from '@/i18n';
import { ENDPOINTS } from './endpoints';
import { RequestFailure } from './RequestFailure';

const TIMEOUT_MS = 8000;
const RETRIES = 3;
// The waits are about 0.4, 0.8 and 1.6 s, or the server's Retry-After.
const BACKOFF_FACTOR_MS = 200;

const WITHOUT_TOKEN = [ENDPOINTS.health, ENDPOINTS.openSession];

const http = axios.create({ timeout: TIMEOUT_MS });

// Android stops timers in the background, where a wait to retry would hold up all later work.
const timersRun = () =>
  Platform.OS !== 'android' || AppState.currentState !== 'background';

axiosRetry(http, {
  retries: RETRIES,
  shouldResetTimeout: true,
  retryCondition: ({ response }) => response?.status >= 500 && timersRun(),
  retryDelay: (count, error) =>
    exponentialDelay(count, error, BACKOFF_FACTOR_MS),
});

let owner;

/** Gives the client its `token()`, and what to tell: `onSignedOut(token, why)` and `onReachable(bool)`. */
export function connectClient(callbacks) {
  owner = callbacks;
}

/** The session's token. The first call signs a guest in. */
export const sessionToken = () => owner.token();

export function serverUrl() {
  if (env.requireHttps && !/^https:\/\//i.test(env.apiUrl))
    throw new RequestFailure('insecure');
  return env.apiUrl;
}

/** A Wi-Fi portal answers every call with a page of its own, under any status. */
const isFromBackend = ({ status, data }) =>
  status === 204 ||
  (status < 300 ? isPlainObject(data) : Boolean(data?.error?.code));

function failureOf(response, hadToken) {
  if (!response) return new RequestFailure('unreachable');
  const { status, data } = response;
  // A proxy answers for a backend that is down.
  if (status < 500 && !isFromBackend(response))
    return new RequestFailure('unreachable');
  if (status === 401 && hadToken)
    return new RequestFailure('signedOut', { status, why: data.error.why });
  return new RequestFailure(status >= 500 ? 'server' : 'refused', {
    ...data?.error,
    status,
  });
}

/** Calls one of ENDPOINTS and resolves to the reply's body, or throws a RequestFailure. */
export async function request(
  endpoint,
  { path, params, body, signal, timeout } = {},
) {
  const { token: readToken, onReachable, onSignedOut } = owner;
  const [method, template] = endpoint;
  const baseURL = serverUrl();
  const token = WITHOUT_TOKEN.includes(endpoint) ? null : await readToken();
  try {
    const response = await http.request({
      method,
      baseURL,
      url: template.replace(/:(\w+)/g, (_, name) =>
        encodeURIComponent(path[name]),
      ),
      params,
      data: body,
      signal,
      timeout,
      headers: {
        'Accept-Language': i18n.language,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
    });
    if (!isFromBackend(response)) throw new RequestFailure('unreachable');
    onReachable(true);
    return response.data;
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    const failure = failureOf(error.response, Boolean(token));
    onReachable(failure.kind !== 'unreachable');
    if (failure.kind === 'signedOut') onSignedOut(token, failure.why);
    throw failure;
  }
}
