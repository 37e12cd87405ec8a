import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/config/theme';

const row = { flexDirection: 'row', alignItems: 'center' };

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  bleed: { marginHorizontal: -SPACE.md, flexGrow: 0 },
  group: { gap: SPACE.sm },
  section: { gap: SPACE.md, marginTop: SPACE.sm },
  pair: { flexDirection: 'row', gap: SPACE.sm },
  heading: {
    ...row,
    justifyContent: 'space-between',
    gap: SPACE.md,
    marginVertical: -SPACE.xs,
  },

  title: { flexShrink: 0 },
  levelHeading: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  // The badge is a full touch target, without making its line any taller.
  badgeTarget: { ...row, minHeight: TOUCH_TARGET, marginVertical: -10 },
  switches: { marginVertical: -SPACE.sm },

  ends: { borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
  endRow: { ...row, gap: 12, paddingHorizontal: SPACE.md, paddingVertical: 10 },
  endDivider: { marginLeft: 48 },

  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  chip: { borderRadius: TOUCH_TARGET / 2, maxWidth: 200 },
  chipContent: {
    ...row,
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
  },

  gauge: {
    flexDirection: 'row',
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    marginTop: SPACE.xs,
  },

  search: { marginHorizontal: SPACE.md, marginVertical: SPACE.sm },
  placeRow: { ...row, paddingRight: SPACE.xs },
});
