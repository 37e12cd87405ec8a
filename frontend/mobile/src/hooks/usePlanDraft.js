import { useDispatch, useSelector } from 'react-redux';
import { callChanged, callsIn } from '@/services/planning/routeRules';
import {
  draftChanged,
  NO_LIMITS,
  placeSaved,
  preferencesChanged,
  recentForgotten,
} from '@/store/slices/planSlice';

/**
 * The trip being put together, and what is remembered from earlier ones. A slot for a place is
 * `{ end }`: 'origin', 'destination', 'home', 'work', or 'via' with an `index`, or with none for a new one.
 */
export function usePlanDraft() {
  const dispatch = useDispatch();
  const draft = useSelector(state => state.plan.draft);
  const savedPlaces = useSelector(state => state.plan.savedPlaces);
  const change = patch => dispatch(draftChanged(patch));

  function setPlace({ end, index }, place) {
    if (end in savedPlaces) dispatch(placeSaved({ [end]: place }));
    else if (end !== 'via') change({ [end]: place });
    else if (index === undefined) change({ via: [...draft.via, place] });
    else change(callChanged(draft, index, place));
  }

  return {
    draft,
    savedPlaces,
    recents: useSelector(state => state.plan.recents),
    lastTrip: useSelector(state => state.plan.lastTrip),
    targets: useSelector(state => state.plan.targets),
    preferences: useSelector(state => state.plan.preferences),
    change,
    placeIn: ({ end, index }) =>
      end === 'via' ? callsIn(draft)[index] : (savedPlaces[end] ?? draft[end]),
    setPlace,
    setPreferences: patch => dispatch(preferencesChanged(patch)),
    clearLimits: () => change({ limits: NO_LIMITS }),
    forget: place => dispatch(recentForgotten(place)),
  };
}
