import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/config/theme';

const BADGE = 24;
const row = { flexDirection: 'row', alignItems: 'center' };
const centre = { alignItems: 'center', justifyContent: 'center' };

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
  inert: { pointerEvents: 'none' },
  bleed: { marginHorizontal: -SPACE.md },
  pair: { flexDirection: 'row', gap: SPACE.sm },
  waiting: { ...centre, flexGrow: 1, gap: SPACE.md },

  mapButton: { position: 'absolute', bottom: SPACE.lg, right: SPACE.sm },
  mapBadge: {
    position: 'absolute',
    top: SPACE.sm,
    left: SPACE.sm,
    pointerEvents: 'none',
  },
  answer: { padding: SPACE.md, paddingTop: 10, gap: 10 },
  section: { padding: SPACE.md, gap: 12, borderTopWidth: SPACE.sm },

  card: { flex: 1, borderRadius: 12, borderWidth: 2 },
  // The thinner border is made up in padding, so that choosing a card moves nothing.
  unchosenCard: { borderWidth: 1, padding: 1 },
  cardBody: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: SPACE.sm },
  cardHead: { ...row, gap: SPACE.xs, minHeight: 22 },
  cardRule: { marginVertical: 6 },
  stopFacts: { flexGrow: 1, marginBottom: SPACE.xs },
  cost: { marginTop: 2 },
  widePair: { marginHorizontal: -SPACE.sm },
  tightCardBody: { paddingHorizontal: 7 },
  tightTitle: { fontSize: 12 },
  tightCost: { fontSize: 19, lineHeight: 26 },
  figure: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  figureValue: { marginLeft: 'auto' },
  lineKey: { ...row, width: 18 },
  dashedKey: { gap: 3 },
  keyPiece: { flex: 1, height: 3 },

  offer: { borderRadius: SPACE.sm },
  offerBody: {
    ...row,
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  secondStep: {
    alignSelf: 'center',
    marginTop: -SPACE.md,
    marginBottom: SPACE.sm,
  },

  line: { flexDirection: 'row', gap: SPACE.md },
  insight: { flexDirection: 'row', gap: SPACE.sm },
  badge: {
    ...centre,
    width: BADGE,
    height: BADGE,
    borderRadius: BADGE / 2,
    borderWidth: 1.5,
  },

  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center', width: BADGE },
  railLine: { flex: 1, width: 2 },
  endMark: { ...centre, width: BADGE, height: BADGE },
  stepBody: { flex: 1, paddingTop: 2, gap: 2 },
  drive: { marginVertical: 10 },
  purchase: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  fact: { flexDirection: 'row', gap: 6 },
  factIcon: { marginTop: 1 },

  startBar: { ...row, gap: SPACE.md },
  startButton: { minHeight: 48, paddingHorizontal: SPACE.sm },
});
