import { useDispatch } from 'react-redux';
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
    signOut: () => dispatch(signOut()),
  };
}
