import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/theme';

/** Scanners need blank paper on each side of the bars. */
export const QUIET_ZONE = SPACE.lg;

export const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    gap: SPACE.sm,
    padding: QUIET_ZONE,
    borderRadius: SPACE.sm,
    borderWidth: StyleSheet.hairlineWidth,
  },
  popup: {
    maxHeight: '80%',
    borderRadius: SPACE.lg,
    padding: SPACE.md,
    gap: SPACE.sm,
  },
  popupText: { padding: SPACE.sm, gap: SPACE.sm },
  popupActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
