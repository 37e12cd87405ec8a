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
  answer: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  factors: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  section: { padding: SPACE.md, gap: 12, borderTopWidth: SPACE.sm },

  card: { flex: 1, borderRadius: 12, borderWidth: 2 },
  // The thinner border is made up in padding, so that choosing a card moves nothing.
  unchosenCard: { borderWidth: 1, padding: 1 },
  cardBody: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: 6 },
  cardHead: { ...row, gap: SPACE.xs, minHeight: 22 },
  cardRule: { marginVertical: SPACE.xs },
  stopFacts: { flexGrow: 1, marginBottom: 2 },
  // Two lines' room keeps the rules of both cards level.
  roads: { minHeight: 32 },
  halves: { flexDirection: 'row', gap: 10, marginTop: 2 },
  halfRule: { width: StyleSheet.hairlineWidth, height: '100%' },
  warning: { ...row, gap: SPACE.xs },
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
  costParts: { textAlign: 'right' },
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

  foldHead: { ...row, gap: SPACE.sm, padding: SPACE.md },
  foldBody: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md, gap: 12 },
  fold: { borderTopWidth: SPACE.sm },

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
