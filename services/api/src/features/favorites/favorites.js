import { randomUUID } from 'node:crypto';
import { FUEL_TYPES, MAX_FAVORITES } from '#rules';
import { ApiError } from '../../platform/http/ApiError.js';
import { writeAsUser } from '../accounts/index.js';
import {
  deleteFavorites,
  firstUnknownStation,
  isNewEdit,
  readFavorites,
  upsertFavorites,
} from './repository.js';

function firstFuelSold(mirror, stationId) {
  const prices = mirror.fuel.get(stationId)?.prices ?? {};
  return FUEL_TYPES.find(fuelType => prices[fuelType]) ?? FUEL_TYPES[0];
}

function toRow(mirror, userId, favorite) {
  const { id = randomUUID(), kind, stationId, nickname } = favorite;
  const isFuel = kind === 'fuel';
  return {
    userId,
    id,
    kind,
    stationId,
    nickname: nickname || null,
    fuelType: isFuel
      ? (favorite.fuelType ?? firstFuelSold(mirror, stationId))
      : null,
    targetPrice: isFuel ? (favorite.targetPrice ?? null) : null,
    notifyFreeSlot: !isFuel && favorite.notifyFreeSlot === true,
  };
}

const refusal = (status, code, wording) =>
  new ApiError(status, code, wording, { field: 'favorites' });

/**
 * Applies an edit once, all or nothing, and gives the whole list. It removes `removed`, then adds or
 * replaces by station the favorites of `toSave(kept)`, where `kept` holds the present ones by station.
 */
const editFavorites = ({ db, mirror }, session, { editId, removed, toSave }) =>
  writeAsUser(db, session, async (trx, { id: userId }) => {
    const before = await readFavorites(trx, userId);
    if (editId && !(await isNewEdit(trx, userId, editId))) return before;

    const kept = new Map(before.map(each => [each.stationId, each]));
    const rows = new Map(
      toSave(kept).map(each => [each.stationId, toRow(mirror, userId, each)]),
    );
    const unknown = await firstUnknownStation(
      trx,
      [...rows.values()].filter(
        ({ stationId, kind }) =>
          kept.get(stationId)?.kind !== kind && !mirror[kind].get(stationId),
      ),
    );
    if (unknown !== undefined)
      throw refusal(404, 'stationNotFound', {
        en: `There is no such station: ${unknown}.`,
        ko: `없는 주유소 또는 충전소입니다: ${unknown}`,
      });

    if (removed?.length) await deleteFavorites(trx, userId, removed);
    if (rows.size > 0) await upsertFavorites(trx, [...rows.values()]);
    const saved = await readFavorites(trx, userId);
    if (saved.length <= MAX_FAVORITES) return saved;
    throw refusal(400, 'tooManyFavorites', {
      en: `You can keep at most ${MAX_FAVORITES} favorites. Remove one first.`,
      ko: `즐겨찾기는 ${MAX_FAVORITES}개까지 저장할 수 있습니다. 먼저 하나를 삭제하세요.`,
    });
  });

export const replaceFavorites = (service, session, { favorites, ...edit }) =>
  editFavorites(service, session, { ...edit, toSave: () => favorites });

/** A target is a price of one fuel, so the two are taken together. */
function withBlanksFilled(kept, defaults) {
  const { fuelType, targetPrice } =
    defaults.targetPrice && !kept.targetPrice ? defaults : kept;
  return {
    ...kept,
    nickname: kept.nickname ?? defaults.nickname,
    notifyFreeSlot: kept.notifyFreeSlot || defaults.notifyFreeSlot,
    fuelType: fuelType ?? kept.fuelType,
    targetPrice,
  };
}

/**
 * Adds `defaults`, or fills a present favorite's blanks from it, then sets the fields in `changes`.
 * The rest stay, so two phones on one account do not undo each other. With `onlyIfPresent`,
 * a favorite that the other has removed stays removed.
 */
export const changeFavorite = (
  service,
  session,
  { editId, defaults, changes, onlyIfPresent },
) =>
  editFavorites(service, session, {
    editId,
    toSave(kept) {
      const present = kept.get(defaults.stationId);
      if (onlyIfPresent && !present) return [];
      const base = present ? withBlanksFilled(present, defaults) : defaults;
      return [{ ...base, ...changes }];
    },
  });
