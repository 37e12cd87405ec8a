import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrinking: { flexShrink: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  mapArea: {
    flexGrow: 1,
    flexBasis: 0,
    overflow: 'hidden',
    transitionProperty: 'flexGrow',
    transitionDuration: 200,
  },
  mapAreaShut: { flexGrow: 0 },
  overMap: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    zIndex: 1000,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  mapTop: { top: SPACE.sm, flexDirection: 'column', gap: SPACE.sm },
  centred: { alignSelf: 'center' },
  fromStart: { justifyContent: 'flex-start' },
  mapBottom: { bottom: SPACE.lg, justifyContent: 'flex-end', gap: SPACE.sm },
  listArea: { flexGrow: 1.25, flexBasis: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 44,
    paddingHorizontal: SPACE.md,
  },
  controls: { paddingTop: 0 },
  pair: { flexDirection: 'row', gap: SPACE.sm },
  spot: { marginBottom: SPACE.sm },
  growing: { flexGrow: 1 },
  listHead: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
  listFoot: { padding: SPACE.md, textAlign: 'center' },
});
