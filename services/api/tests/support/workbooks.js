import writeWorkbook from 'write-excel-file/node';

/** Objects as a header and rows of cells. */
export const cellsOf = rows => [
  Object.keys(rows[0]),
  ...rows.map(Object.values),
];

/** The bytes of an .xlsx file, from rows of cells by the name of their sheet. */
export const workbook = sheets =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'yyyy-mm-dd',
    })),
  ).toBuffer();
