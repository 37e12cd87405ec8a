import { chargerRate, groupRates, MINISTRY_OPERATOR } from '#rules';

/** The issuers in a reply of /fees. One that was saved before the reply had `cards` lists only operators. */
export const cardsIn = ({ cards, operators }) =>
  cards ?? operators.filter(({ id }) => id !== MINISTRY_OPERATOR);

/** A card keeps its issuer's name as its id if it was chosen before that issuer had a code. */
export const isIssuedBy = (card, { id, name }) =>
  [id, name].includes(card?.operator);

/** An operator's own card works at its chargers, whether or not we know the rate. */
export const isOwnOperator = (card, { operator, operatorName }) =>
  card.type === 'ministry'
    ? operator === MINISTRY_OPERATOR
    : isIssuedBy(card, { id: operator, name: operatorName });

/**
 * What `card` pays at the cheapest of these chargers of a station, by the station's own `fees`: null with
 * no rate, and undefined if it takes the card's `roaming` reply and there is none.
 */
export function lowestRate(station, chargers, { card, roaming, date }) {
  if (card?.operator && !roaming && !isOwnOperator(card, station))
    return undefined;
  const grouped = groupRates([...station.fees, ...(roaming?.rates ?? [])]);
  const prices = chargers.flatMap(
    ({ speed, kw }) =>
      chargerRate(
        grouped,
        { operator: station.operator, speed, kw },
        card,
        date,
      )?.wonPerKWh ?? [],
  );
  return prices.length > 0 ? Math.min(...prices) : null;
}

// No rate names this issuer, so it pays the general roaming rate.
const ANY_OTHER_CARD = { type: 'member', operator: '' };

/**
 * Gives a function from one of the station's chargers to its rate for each of CARD_TYPES.
 * `roaming` is the reply of /fees/roaming for the driver's card, if they hold an issuer's.
 */
export function ratesByCardType({ operator, fees }, roaming, date) {
  const grouped = groupRates([...fees, ...(roaming?.rates ?? [])]);
  const roams = roaming && roaming.issuer !== operator;
  const other = roams
    ? { type: 'member', operator: roaming.issuer }
    : ANY_OTHER_CARD;
  return ({ speed, kw }) => {
    const rateWith = card =>
      chargerRate(grouped, { operator, speed, kw }, card, date);
    return {
      ministry: rateWith({ type: 'ministry' }),
      member: rateWith(null),
      roaming: rateWith(other),
    };
  };
}
