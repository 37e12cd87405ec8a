import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { toastHidden, toastShown } from '@/store/slices/toastSlice';

/** A function that shows a line of text at the foot of the screen. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback(text => dispatch(toastShown(text)), [dispatch]);
}

export function useShownToast() {
  const dispatch = useDispatch();
  const toast = useSelector(state => state.toast);
  return { ...toast, hide: () => dispatch(toastHidden(toast.serial)) };
}
