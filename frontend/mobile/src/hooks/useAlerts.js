import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { checkHistory, isOutdated, openAlert } from '@/services/alerts/history';
import { describeAlert } from '@/services/alerts/presentation';
import { subscribe } from '@/services/alerts/subscriptions';
import {
  alertModeChosen,
  alertTypeSwitched,
} from '@/store/slices/alertPrefsSlice';
import {
  alertRead,
  allAlertsRead,
  selectAlertHistory,
  selectUnreadCount,
} from '@/store/slices/alertsSlice';
import { useNow } from './useNow';

export const useUnreadCount = () => useSelector(selectUnreadCount);

/** The history, checked against the backend on coming into view and with each new alert. */
export function useAlertHistory() {
  const dispatch = useDispatch();
  const history = useSelector(selectAlertHistory);
  const favorites = useSelector(state => state.favorites);
  const vehicles = useSelector(state => state.vehicles);
  const now = useNow();
  const newestId = history[0]?.id;
  useFocusEffect(
    useCallback(() => {
      if (newestId) dispatch(checkHistory);
    }, [dispatch, newestId]),
  );
  return {
    history,
    describe: alert => ({
      ...describeAlert(alert, { favorites, vehicles }),
      outdated: isOutdated(alert, now),
    }),
    open: alert => dispatch(openAlert(alert)),
    markAllRead: () => dispatch(allAlertsRead()),
  };
}

/** Marks the alert about an inbox item as read while the item is on screen. */
export function useReadInboxAlert(itemId) {
  const dispatch = useDispatch();
  const unread = useSelector(selectAlertHistory).find(
    ({ type, targetId, read }) =>
      type === 'inbox' && targetId === itemId && !read,
  );
  useEffect(() => {
    if (unread) dispatch(alertRead(unread.id));
  }, [dispatch, unread]);
}

export function useSubscriptionRefusal() {
  const dispatch = useDispatch();
  return {
    refusal: useSelector(state => state.alerts.refusal),
    // After a failure that may pass, the notice stays.
    retry: () => dispatch(subscribe).catch(() => {}),
  };
}

export function useAlertPrefs() {
  const dispatch = useDispatch();
  const { mode, muted } = useSelector(state => state.alertPrefs);
  return {
    mode,
    isOn: type => !muted.includes(type),
    chooseMode: chosen => dispatch(alertModeChosen(chosen)),
    switchType: (type, on) => dispatch(alertTypeSwitched({ type, on })),
  };
}
