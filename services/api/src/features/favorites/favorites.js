import { randomUUID } from 'node:crypto';
import { FUEL_TYPES, MAX_FAVORITES } from '#rules';
import { ApiError } from '../../platform/http/ApiError.js';
import { writeAsUser } from '../accounts/index.js';
import {
  deleteFavorites,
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

/**
 * Removes `removed`, then adds or replaces `favorites` by station, all or nothing. Others stay, so two
 * phones on one account do not undo each other. Gives the whole list.
 */
export const editFavorites = (
  { db, mirror },
  userId,
  { favorites, removed, editId },
) =>
  writeAsUser(db, userId, async trx => {
    if (!editId || (await isNewEdit(trx, userId, editId))) {
      const rows = new Map(
        favorites.map(favorite => [
          favorite.stationId,
          toRow(mirror, userId, favorite),
        ]),
      );
      if (removed.length > 0) await deleteFavorites(trx, userId, removed);
      if (rows.size > 0) await upsertFavorites(trx, [...rows.values()]);
    }
    const saved = await readFavorites(trx, userId);
    if (saved.length <= MAX_FAVORITES) return saved;
    const wording = {
      en: `You can keep at most ${MAX_FAVORITES} favorites. Remove one first.`,
      ko: `즐겨찾기는 ${MAX_FAVORITES}개까지 저장할 수 있습니다. 먼저 하나를 삭제하세요.`,
    };
    throw new ApiError(400, 'tooManyFavorites', wording, {
      field: 'favorites',
    });
  });
