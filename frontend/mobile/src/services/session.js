import { request } from '@/api/client';
import { ENDPOINTS } from '@/api/endpoints';
import { RequestFailure } from '@/api/RequestFailure';
import { eraseSecret, readSecret, writeSecret } from '@/device/secrets';
import { saveState } from '@/store/persistence';
import { selectFavorites } from '@/store/slices/favoritesSlice';
import { favoritesCarriedOver } from '@/store/slices/outboxSlice';
import {
  sessionExpired,
  sessionStarted,
  signedOut,
} from '@/store/slices/sessionSlice';
import { newId } from '@/utils/newId';
import { trySendingFavoriteEdits } from './outbox';
import { syncWithRetry } from './sync';

const TOKEN_SECRET = 'com.evfuel.session';

/** A guest's favorites go on to the next user. An account's stay in that account. */
const handOver = (state, { id, email }) =>
  email
    ? signedOut(state.session.userDeleted ? undefined : id)
    : favoritesCarriedOver(
        selectFavorites(state).map(favorite => ({ editId: newId(), favorite })),
      );

// `keyring.token` is the token in use, and `keyring.opening` the one attempt to get it.
const adopt =
  ({ token, user, sample }) =>
  async (dispatch, getState, { keyring }) => {
    await writeSecret(TOKEN_SECRET, token);
    keyring.token = token;
    const last = getState().session.user;
    if (last && last.id !== user.id) dispatch(handOver(getState(), last));
    dispatch(sessionStarted({ user, sample }));
    await dispatch(saveState());
    return token;
  };

/** Signs in to an account, which ends the guest that this phone was, or with no credentials as a new guest. */
export const signIn =
  credentials =>
  async (dispatch, getState, { keyring }) => {
    const isGuest = !getState().session.user?.email;
    const guestToken = (isGuest && keyring.token) || undefined;
    const body = credentials ? { ...credentials, guestToken } : {};
    return dispatch(adopt(await request(ENDPOINTS.openSession, { body })));
  };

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
  (token, why) =>
  (dispatch, getState, { keyring }) => {
    if (token === keyring.token && !getState().session.expired)
      dispatch(sessionExpired(why));
  };

/** A guest is an account from the moment that the backend makes it one, also if the reply is lost. */
async function noticeAccount(dispatch, getState) {
  const { user } = getState().session;
  if (!user || user.email) return;
  const session = await request(ENDPOINTS.session);
  if (session.user.email && getState().session.user === user)
    await dispatch(adopt(session));
}

export const account = { start: app => syncWithRetry(app, noticeAccount) };

export const createAccount = body => async (dispatch, getState) => {
  try {
    await dispatch(adopt(await request(ENDPOINTS.createAccount, { body })));
  } catch (failure) {
    await dispatch(noticeAccount).catch(() => {});
    const isMade = getState().session.user?.email === body.email;
    // Under hasAccount, the password is that of an earlier try.
    if (!isMade || failure.code === 'hasAccount') throw failure;
  }
};

const leave =
  (endpoint, accountId) =>
  async (dispatch, _getState, { keyring }) => {
    await request(endpoint);
    await eraseSecret(TOKEN_SECRET);
    keyring.token = null;
    dispatch(signedOut(accountId));
    await dispatch(readToken());
  };

export const signOut = () => async (dispatch, getState) => {
  // An edit that does not get through waits on the phone for this account's return.
  await dispatch(trySendingFavoriteEdits);
  await dispatch(leave(ENDPOINTS.closeSession, getState().session.user.id));
};

export const deleteAccount = () => leave(ENDPOINTS.deleteAccount);
