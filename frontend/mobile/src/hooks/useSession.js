import { useSelector } from 'react-redux';

/** `{ user, sample, expired }` */
export const useSession = () => useSelector(state => state.session);
