// The ministry's roaming workbook: a row for each card's issuer, a column for each charger's operator.
import { compactText, FEE_RANGES, plainText } from '#rules';
import { ImportError } from '../../importing/ImportError.js';
import { noteSkipped } from '../../importing/report.js';

/** "51 ~ 350kW 347.2원". A rate that moves with the hour is "240 ~ 260원", and is taken at its highest. */
const BAND =
  /(\d+(?:\.\d+)?) ?~ ?(\d+(?:\.\d+)?) ?kw (?:[\d.,]+ ?~ ?)?(\d{1,3}(?:,\d{3})+|\d+(?:\.\d+)?) ?원/gi;

/** Operators write "any output" as 1 to 999 kW, or to 9999. */
const OPEN_ENDS = { minKw: 1, maxKw: 999 };

/** An issuer with no chargers has its name as the id of its card. */
const LONGEST_NAME = 64;

const isRate = won =>
  won >= FEE_RANGES.wonPerKWh.min && won <= FEE_RANGES.wonPerKWh.max;

/** A cell's bands, or null if any of it cannot be read. Both ends of a published band are included. */
function bandsIn(cell) {
  const text = plainText(cell);
  if (text.replace(BAND, '').trim()) return null;
  const bands = Array.from(text.matchAll(BAND), ([, from, to, won]) => ({
    minKw: Number(from) > OPEN_ENDS.minKw ? Number(from) : null,
    maxKw: Number(to) < OPEN_ENDS.maxKw ? Math.floor(to) + 1 : null,
    wonPerKWh: Number(won.replaceAll(',', '')),
  }));
  const isSound = ({ minKw, maxKw, wonPerKWh }) =>
    (minKw ?? 0) < (maxKw ?? Infinity) && (!wonPerKWh || isRate(wonPerKWh));
  return bands.every(isSound) ? bands : null;
}

const UNREADABLE = {
  en: 'a cell is not a list of bands such as 51 ~ 350kW 347.2원',
  ko: '셀이 51 ~ 350kW 347.2원 같은 요금 구간이 아닙니다',
};

/** A format for `readTable`, which also gives what it has read. */
export function createRoamingFormat({ report }) {
  const cellsByIssuer = new Map();
  // By compact name, so that a row and its column are one company however each is spaced.
  const names = new Map();
  let operatorNames = [];

  function named(text) {
    const key = compactText(text);
    if (!names.has(key)) names.set(key, plainText(text).slice(0, LONGEST_NAME));
    return names.get(key);
  }

  function take(row) {
    row.need('issuerName');
    const cells = row.otherCells();
    const filled = cells
      .filter(([, text]) => text && text !== '-')
      .map(([heading, text]) => ({ heading, text, bands: bandsIn(text) }));
    const unread = filled.filter(({ bands }) => !bands);
    if (2 * unread.length > filled.length)
      row.skip(UNREADABLE, { value: unread[0].text });

    operatorNames = cells.map(([heading]) => named(heading));
    const issuerName = named(row.text('issuerName'));
    row.keepOnce(cellsByIssuer, issuerName, filled);
    for (const { heading } of unread)
      noteSkipped(report, UNREADABLE, `${issuerName}, ${heading}`);
  }

  function refuseIfCutOff(file) {
    const issuers = [...cellsByIssuer.keys()];
    const endsEarly =
      issuers.length < operatorNames.length &&
      issuers.every((name, at) => name === operatorNames[at]);
    if (endsEarly)
      throw new ImportError({
        en: `${file.name} is cut off: it has rows for only the first ${issuers.length} of its ${operatorNames.length} operators. Fetch it again.`,
        ko: `${file.name} 파일이 잘렸습니다. 사업자 ${operatorNames.length}곳 중 앞의 ${issuers.length}곳만 행이 있습니다. 다시 받으세요.`,
      });
  }

  function collected() {
    const bands = [...cellsByIssuer].flatMap(([issuerName, cells]) =>
      cells.flatMap(({ heading, bands: inCell }) =>
        (inCell ?? []).map(band => ({
          issuerName,
          operatorName: named(heading),
          ...band,
        })),
      ),
    );
    const roamingRates = bands.filter(({ wonPerKWh }) => wonPerKWh);
    noteSkipped(
      report,
      { en: '0 won is no price', ko: '0원은 요금이 아닙니다' },
      undefined,
      bands.length - roamingRates.length,
    );
    return { roamingNames: [...names.values()], roamingRates };
  }

  return {
    name: { en: "the ministry's roaming table", ko: '환경부 로밍 요금표' },
    columns: { issuerName: ['회원/충전기'] },
    required: ['issuerName'],
    take,
    refuseIfCutOff,
    collected,
  };
}
