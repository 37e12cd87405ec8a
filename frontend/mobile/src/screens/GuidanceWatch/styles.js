import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/theme';

const row = { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm };

export const styles = StyleSheet.create({
  row,
  fill: { flex: 1 },
  group: { gap: SPACE.sm },
  bleed: { marginHorizontal: -SPACE.md },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  count: { padding: SPACE.md, gap: SPACE.xs, borderRadius: 12 },
  map: { flexGrow: 1, minHeight: 180, borderRadius: 12, overflow: 'hidden' },
  correction: { ...row, alignItems: 'flex-start' },
  saveCorrection: { marginTop: 12 },
  switch: {
    marginTop: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: 18,
    overflow: 'hidden',
  },
});
