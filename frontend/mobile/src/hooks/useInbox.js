import { useDispatch, useSelector } from 'react-redux';
import { inboxQuery } from '@/services/announcements';
import { inboxItemDismissed, popupClosed } from '@/store/slices/inboxSlice';
import { useServerData } from './useServerData';

// The backend leaves expired items out, but a reply kept for offline use can outlive them.
const hasExpired = ({ expiresAt }) =>
  expiresAt && Date.parse(expiresAt) <= Date.now();

/** The inbox's items, and the one that is due to pop up, if any. */
export function useInbox() {
  const dispatch = useDispatch();
  const { dismissed, popupsSeen, popupsClosed } = useSelector(
    state => state.inbox,
  );
  const query = useServerData(inboxQuery);
  const items = (query.data?.items ?? []).filter(
    item => !dismissed.includes(item.id) && !hasExpired(item),
  );
  return {
    query,
    items,
    popup: items.find(
      ({ id, popup }) =>
        popup && !popupsSeen.includes(id) && !popupsClosed.includes(id),
    ),
    dismiss: id => dispatch(inboxItemDismissed(id)),
    closePopup: (id, { forGood = false } = {}) =>
      dispatch(popupClosed({ id, forGood })),
  };
}
