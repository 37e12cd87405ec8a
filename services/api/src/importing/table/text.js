import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { emptyFile, ImportError } from '../ImportError.js';
import { readSheets } from './workbook.js';

const SAMPLE_BYTES = 32 * 1024;
const CHUNK_BYTES = 1024 * 1024;

// chardet ranks every encoding it knows; only these occur here. iconv-lite's EUC-KR is all of CP949.
const ENCODINGS = ['UTF-8', 'EUC-KR', 'UTF-16LE', 'UTF-16BE'];

const ZIP = '504b0304';
const NOT_TEXT = {
  d0cf11e0: {
    en: 'is an Excel workbook in the old format, or has a password. In Excel, save it as plain .xlsx or CSV.',
    ko: '옛 형식이거나 암호가 걸린 엑셀 문서입니다. 암호 없는 .xlsx나 CSV로 저장하세요.',
  },
  '1f8b08': {
    en: 'is compressed with gzip. Unpack it first.',
    ko: 'gzip으로 압축되어 있습니다. 먼저 압축을 푸세요.',
  },
  25504446: {
    en: 'is a PDF document, not a table.',
    ko: '표가 아니라 PDF 문서입니다.',
  },
};

async function firstBytes(path) {
  const handle = await open(path);
  try {
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(SAMPLE_BYTES));
    return buffer.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** A file `{ path, name }` as text: its `start`, and `chunks()` of the whole. A workbook has `sheets` instead. */
export async function openText({ path, name }) {
  const sample = await firstBytes(path);
  const signature = sample.toString('hex', 0, 4);
  if (signature === ZIP)
    return { start: '', sheets: await readSheets({ path, name }) };
  for (const [mark, { en, ko }] of Object.entries(NOT_TEXT))
    if (signature.startsWith(mark))
      throw new ImportError({ en: `${name} ${en}`, ko: `${name}: ${ko}` });

  const encoding = chardet
    .analyse(sample)
    .find(match => ENCODINGS.includes(match.name))?.name;
  if (!encoding)
    throw new ImportError({
      en: `${name} is not text in UTF-8, CP949 or UTF-16.`,
      ko: `${name}: UTF-8, CP949, UTF-16 텍스트가 아닙니다.`,
    });
  const start = iconv.decode(sample, encoding);
  if (!start.trim()) throw emptyFile(name);

  async function* chunks() {
    const decoder = iconv.getDecoder(encoding);
    const stream = createReadStream(path, { highWaterMark: CHUNK_BYTES });
    for await (const bytes of stream) yield decoder.write(bytes);
    yield decoder.end() ?? '';
  }
  return { start, encoding, chunks };
}
