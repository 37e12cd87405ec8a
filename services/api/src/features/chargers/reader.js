import { stat } from 'node:fs/promises';
import { text as wholeText } from 'node:stream/consumers';
import { ImportError, needAsOf } from '../../importing/ImportError.js';
import { grouped } from '../../importing/report.js';
import { readTable } from '../../importing/table/readTable.js';
import { openText } from '../../importing/table/text.js';
import { looksLikeReply, parseReply, takeItems } from './chargerReply.js';
import { createChargerRows } from './chargerRows.js';

// A reply is parsed whole, and a JavaScript string ends at 512 MB.
const LARGEST_REPLY_BYTES = 500 * 1024 ** 2;

/** Returns the size of the whole list, where the reply is a page of it. */
async function readReply(file, text, rows, context) {
  if ((await stat(file.path)).size > LARGEST_REPLY_BYTES)
    throw new ImportError({
      en: `${file.name} is over 500 MB. Give the pages as separate files.`,
      ko: `${file.name}: 500MB를 넘습니다. 페이지마다 다른 파일로 주세요.`,
    });
  const { items, totalCount } = await parseReply(
    file.name,
    await wholeText(text.chunks()),
  );
  const isInfo = Object.keys(items[0] ?? {}).some(field =>
    /^(statNm|chgerType)$/i.test(field),
  );
  takeItems(file, items, isInfo ? rows.info : rows.status, context);
  return isInfo ? totalCount : undefined;
}

/** 한국환경공단's getChargerInfo and getChargerStatus, as JSON, XML or a table of the same fields. */
export async function read(files, context) {
  const rows = createChargerRows();
  let announced = 0;
  for (const [at, file] of files.entries()) {
    if (files.length > 1)
      context.progress(`${file.name} (${at + 1} of ${files.length})`);
    const text = await openText(file);
    if (looksLikeReply(text.start))
      announced = Math.max(
        announced,
        (await readReply(file, text, rows, context)) ?? 0,
      );
    else await readTable(file, [rows.info, rows.status], context, text);
    // statUpdDt is a charger's last change, not when the file was made.
    needAsOf(file, context);
  }

  const data = rows.collected();
  const listed = context.report.skipped.reduce(
    (sum, { count }) => sum + count,
    data.chargerCount,
  );
  if (listed >= announced) return data;
  context.report.notes.push({
    en: `These pages hold ${grouped(listed)} of ${grouped(announced)} chargers, so none is taken to have gone.`,
    ko: `충전기 ${grouped(announced)}기 중 ${grouped(listed)}기만 들어 있어, 없는 충전기를 사라진 것으로 보지 않습니다.`,
  });
  return { ...data, operators: [] };
}
