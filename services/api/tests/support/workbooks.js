import * as XLSX from '@e965/xlsx';

/** Objects as a header and rows of cells. */
export const cellsOf = rows => [
  Object.keys(rows[0]),
  ...rows.map(Object.values),
];

/** The bytes of an .xlsx file, from rows of cells by the name of their sheet. `change(book)` may add to it. */
export function workbook(sheets, change) {
  const book = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    XLSX.utils.book_append_sheet(
      book,
      XLSX.utils.aoa_to_sheet(rows, { UTC: true }),
      name,
    );
  change?.(book);
  return XLSX.write(book, { type: 'buffer', compression: true });
}

/** The same bytes with one of the archive's parts rewritten by `change(xml)`, for what the library does not write. */
export function withPart(bytes, name, change) {
  const archive = XLSX.CFB.read(bytes, { type: 'buffer' });
  const xml = Buffer.from(XLSX.CFB.find(archive, name).content).toString();
  XLSX.CFB.utils.cfb_add(archive, name, Buffer.from(change(xml)));
  return XLSX.CFB.write(archive, { type: 'buffer', fileType: 'zip' });
}
