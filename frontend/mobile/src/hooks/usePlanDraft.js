import { useDispatch, useSelector } from 'react-redux';
import {
  draftChanged,
  NO_LIMITS,
  preferencesChanged,
  recentForgotten,
} from '@/store/slices/planSlice';

/** The trip being put together, and what is remembered from earlier ones. */
export function usePlanDraft() {
  const dispatch = useDispatch();
  const change = patch => dispatch(draftChanged(patch));
  return {
    draft: useSelector(state => state.plan.draft),
    recents: useSelector(state => state.plan.recents),
    targets: useSelector(state => state.plan.targets),
    preferences: useSelector(state => state.plan.preferences),
    change,
    setPreferences: patch => dispatch(preferencesChanged(patch)),
    clearLimits: () => change({ limits: NO_LIMITS }),
    forget: place => dispatch(recentForgotten(place)),
  };
}
