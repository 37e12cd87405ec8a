import { useSelector } from 'react-redux';
import { selectOffline } from '@/store/slices/connectivitySlice';

export const useOffline = () => useSelector(selectOffline);
