import { stat } from 'node:fs/promises';
import { ImportError } from './ImportError.js';

export const MOST_FILES = 500;
export const MOST_BYTES = 1024 ** 3;

export const overLimit = name =>
  new ImportError({
    en: `${name} is over 1 GB.`,
    ko: `${name}: 1GB를 넘습니다.`,
  });

export async function checkFiles(files) {
  if (!files.length || files.length > MOST_FILES)
    throw new ImportError({
      en: `Give from 1 to ${MOST_FILES} files.`,
      ko: `파일은 1개부터 ${MOST_FILES}개까지 가능합니다.`,
    });
  for (const { path, name } of files) {
    const found = await stat(path).catch(() => null);
    if (!found)
      throw new ImportError({
        en: `There is no file ${path}.`,
        ko: `${path} 파일이 없습니다.`,
      });
    if (!found.isFile())
      throw new ImportError({
        en: `${path} is not a file. Name the files themselves.`,
        ko: `${path}: 파일이 아닙니다. 파일을 하나씩 지정하세요.`,
      });
    if (found.size > MOST_BYTES) throw overLimit(name);
  }
}
