import { useDispatch } from 'react-redux';
import { synchronize } from '@/services/outbox';
import {
  createAccount,
  deleteAccount,
  signIn,
  signOut,
} from '@/services/session';

/** Each resolves once it is done, or rejects with a RequestFailure. */
export function useAccount() {
  const dispatch = useDispatch();
  return {
    signIn: credentials => dispatch(signIn(credentials)),
    createAccount: credentials => dispatch(createAccount(credentials)),
    deleteAccount: () => dispatch(deleteAccount()),
    // Edits that are still queued belong to the account that is being left.
    signOut: () => dispatch(synchronize).then(() => dispatch(signOut())),
  };
}
