import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/theme';

const row = { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm };

export const styles = StyleSheet.create({
  row,
  fill: { flex: 1 },
  group: { gap: SPACE.sm },
  bleed: { marginHorizontal: -SPACE.md },
  // With large text the buttons stack, so that neither label is cut.
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  mainAction: { flexGrow: 1 },
  step: { flexDirection: 'row', gap: 12 },
  stepGap: { paddingBottom: 12 },
  rail: { alignItems: 'center', gap: 2, paddingBottom: 2 },
  line: { flex: 1, width: 2, borderRadius: 1 },
  card: { padding: SPACE.md, gap: SPACE.xs, borderRadius: 12 },
  map: { flexGrow: 1, minHeight: 180, borderRadius: 12, overflow: 'hidden' },
  formActions: { ...row, justifyContent: 'flex-end' },
  links: { alignItems: 'flex-start' },
  switch: {
    marginTop: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: 18,
    overflow: 'hidden',
  },
});
