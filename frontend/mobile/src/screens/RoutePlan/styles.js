import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/config/theme';

const row = { flexDirection: 'row', alignItems: 'center' };
const centre = { alignItems: 'center', justifyContent: 'center' };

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

  places: { borderWidth: 1, borderRadius: 12, overflow: 'hidden' },
  placeLine: { ...row, paddingRight: SPACE.xs },
  lifted: { zIndex: 1 },
  lead: { width: TOUCH_TARGET, alignSelf: 'stretch', ...centre },
  // The browser must leave a drag to the handle, and not scroll or select.
  handle: { touchAction: 'none', userSelect: 'none' },
  placeWords: { paddingVertical: SPACE.sm, paddingRight: SPACE.xs },
  placeDivider: { marginLeft: TOUCH_TARGET },
  stayTarget: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, ...centre },
  placesFoot: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: SPACE.xs,
  },
  returnSwitch: { paddingHorizontal: 12, minWidth: 168, gap: SPACE.sm },
  limit: { marginTop: SPACE.xs },

  again: { borderRadius: 12 },
  againBody: {
    ...row,
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
  },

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
