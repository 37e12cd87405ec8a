import { useSyncExternalStore } from 'react';
import { currentSession, onSessionChange } from '../api/session.js';

export const useSession = () =>
  useSyncExternalStore(onSessionChange, currentSession);
