import { useDispatch, useSelector } from 'react-redux';
import { openAlert } from '@/services/alerts';
import {
  alertModeChosen,
  alertTypeSwitched,
} from '@/store/slices/alertPrefsSlice';
import {
  allAlertsRead,
  selectAlertHistory,
  selectUnreadCount,
} from '@/store/slices/alertsSlice';

export function useAlertHistory() {
  const dispatch = useDispatch();
  return {
    history: useSelector(selectAlertHistory),
    unreadCount: useSelector(selectUnreadCount),
    open: alert => dispatch(openAlert(alert)),
    markAllRead: () => dispatch(allAlertsRead()),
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
