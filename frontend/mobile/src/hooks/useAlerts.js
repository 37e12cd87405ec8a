import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { checkHistory, isOutdated, openAlert } from '@/services/alerts/history';
import { describeAlert } from '@/services/alerts/presentation';
import { subscribe } from '@/services/alerts/subscriptions';
import {
  alertModeChosen,
  alertTypeSwitched,
} from '@/store/slices/alertPrefsSlice';
import {
  alertsRead,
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

/** Marks the alerts about an inbox item, recall or region as read while it is on the screen in front. */
export function useReadAlerts(type, targetId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const unreadIds = useSelector(
    state =>
      selectAlertHistory(state)
        .filter(
          alert =>
            !alert.read && alert.type === type && alert.targetId === targetId,
        )
        .map(({ id }) => id),
    shallowEqual,
  );
  useEffect(() => {
    if (isFocused && unreadIds.length > 0) dispatch(alertsRead(unreadIds));
  }, [dispatch, isFocused, unreadIds]);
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
