import { useDispatch, useSelector } from 'react-redux';
import { settingsChanged } from '@/store/slices/settingsSlice';

export function useSettings() {
  const dispatch = useDispatch();
  const settings = useSelector(state => state.settings);
  return { ...settings, change: patch => dispatch(settingsChanged(patch)) };
}
