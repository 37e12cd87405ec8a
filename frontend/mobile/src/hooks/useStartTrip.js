import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { tripStarted } from '@/store/slices/watchSlice';

/** Returns the function that makes an option the trip in progress, in place of any older one, and hands it to the navigation app. */
export function useStartTrip() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return (plan, request, option) => {
    dispatch(tripStarted({ plan, request, option }));
    // The trip takes the plan's place, since the plan's counts, levels and stops go out of date.
    navigation.replace('GuidanceWatch', { handsOff: true });
  };
}
