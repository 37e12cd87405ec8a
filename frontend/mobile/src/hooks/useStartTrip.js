import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { handOffOf, itineraryOf } from '@/services/guidance/rules';
import { tripStarted } from '@/store/slices/watchSlice';
import { useNavigationHandOff } from './useNavigationHandOff';

/**
 * `start` ends any older trip and hands an option to the navigation app. A charging stop is also
 * watched. Render `<NavigationAppChooser {...chooser} />`.
 */
export function useStartTrip() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { navigateTo, chooser } = useNavigationHandOff();

  function start(plan, request, option) {
    const itinerary = itineraryOf(plan, option);
    dispatch(tripStarted({ request, optionKind: option.kind, itinerary }));
    // The watch takes the plan's place, since the plan's counts, levels and stops go out of date.
    return option.stopKind === 'charge'
      ? navigation.replace('GuidanceWatch', { handsOff: true })
      : navigateTo(handOffOf(itinerary, request.destination));
  }
  return { start, chooser };
}
