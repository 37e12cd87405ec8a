import { cardTypeAt, groupRates, MINISTRY_OPERATOR } from '#rules';
import { readFeeRates } from './repository.js';
import { readRoamingNames, readRoamingRates } from './roamingRepository.js';

/** An issuer's id is its busiId or, while it has none, its name. */
const issuerTerms = (name, code) =>
  code ? { issuer: code, issuerName: name } : { issuer: name };

/** The workbook's cells as FeeRates with no date, for the operators that have chargers. */
function workbookRates(cells, codes) {
  return cells.flatMap(({ issuerName, operatorName, wonPerKwh, ...band }) => {
    const operator = codes.get(operatorName);
    const issuer = issuerTerms(issuerName, codes.get(issuerName));
    // Two names may share a code after a merger. What one charged the other is no member rate.
    const isMerged = issuer.issuer === operator && issuerName !== operatorName;
    if (!operator || isMerged) return [];
    const cardType = cardTypeAt(operator, {
      type: issuer.issuer === MINISTRY_OPERATOR ? 'ministry' : 'member',
      operator: issuer.issuer,
    });
    return {
      operator,
      cardType,
      ...(cardType === 'roaming' && issuer),
      speed: null,
      ...band,
      wonPerKWh: wonPerKwh,
      validFrom: null,
    };
  });
}

/** Every rate, the same `grouped` for look-ups, and the `issuers` of the workbook as `{ id, name }`. */
export async function readFeeBook(db) {
  const names = await readRoamingNames(db);
  const codes = new Map(names.map(({ name, operator }) => [name, operator]));
  const dated = (await readFeeRates(db)).map(({ issuer, ...rate }) => ({
    ...rate,
    ...(issuer && issuerTerms(issuer, codes.get(issuer))),
  }));
  const rates = [...dated, ...workbookRates(await readRoamingRates(db), codes)];
  return {
    rates,
    grouped: groupRates(rates),
    issuers: names.map(({ name, operator }) => ({
      id: operator ?? name,
      name,
    })),
  };
}
