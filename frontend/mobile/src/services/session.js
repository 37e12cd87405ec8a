import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { RequestFailure } from '@/api/RequestFailure';
import { eraseSecret, readSecret, writeSecret } from '@/device/secrets';
import { saveState } from '@/store/persistence';
import {
  sessionExpired,
  sessionStarted,
  signedOut,
} from '@/store/slices/sessionSlice';

const TOKEN_SECRET = 'com.evfuel.session';

// `keyring.token` is the token in use, and `keyring.opening` the one attempt to get it.
const adopt =
  ({ token, user, sample }) =>
  async (dispatch, _getState, { keyring }) => {
    await writeSecret(TOKEN_SECRET, token);
    keyring.token = token;
    dispatch(sessionStarted({ user, sample }));
    await dispatch(saveState());
    return token;
  };

/** Signs in to an account, or with no credentials as a new guest. */
export const signIn =
  (credentials = {}) =>
  async dispatch =>
    dispatch(
      adopt(await request(ENDPOINTS.openSession, { body: credentials })),
    );

const restoreSession =
  () =>
  async (dispatch, getState, { keyring }) => {
    // iOS keeps the keychain after an uninstall, so only a saved user makes its token ours.
    if (!getState().session.user) return dispatch(signIn());
    keyring.token = await readSecret(TOKEN_SECRET);
    if (keyring.token) return keyring.token;
    dispatch(sessionExpired());
    throw new RequestFailure('signedOut');
  };

export const readToken =
  () =>
  async (dispatch, getState, { keyring }) => {
    if (getState().session.expired) throw new RequestFailure('signedOut');
    if (keyring.token) return keyring.token;
    keyring.opening ??= dispatch(restoreSession()).finally(() => {
      keyring.opening = null;
    });
    return keyring.opening;
  };

/** A late refusal of an earlier token says nothing about the present one. */
export const tokenRefused =
  token =>
  (dispatch, getState, { keyring }) => {
    if (token === keyring.token && !getState().session.expired)
      dispatch(sessionExpired());
  };

export const createAccount = credentials => async dispatch =>
  dispatch(
    adopt(await request(ENDPOINTS.createAccount, { body: credentials })),
  );

const leaveBy =
  endpoint =>
  () =>
  async (dispatch, _getState, { keyring }) => {
    await request(endpoint);
    await eraseSecret(TOKEN_SECRET);
    keyring.token = null;
    dispatch(signedOut());
    await dispatch(readToken());
  };

export const signOut = leaveBy(ENDPOINTS.closeSession);
export const deleteAccount = leaveBy(ENDPOINTS.deleteAccount);
