import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError } from '../platform/http/ApiError.js';
import { MOST_BYTES, MOST_FILES } from './files.js';

const tooLarge = () =>
  new ApiError(413, 'tooLarge', {
    en: `An upload takes up to ${MOST_FILES} files and 1 GB.`,
    ko: `한 번에 파일 ${MOST_FILES}개, 1GB까지 올릴 수 있습니다.`,
  });

const unreadable = () =>
  new ApiError(400, 'unreadable', {
    en: 'The upload broke off or is malformed. Send files only, as a form or as the body.',
    ko: '업로드가 중단되었거나 형식이 올바르지 않습니다. 파일만 보내세요.',
  });

async function receiveForm(request, response, folder) {
  const limits = { files: MOST_FILES, fileSize: MOST_BYTES, fields: 0 };
  const receive = multer({
    dest: folder,
    limits,
    defParamCharset: 'utf8',
  }).any();
  await promisify(receive)(request, response).catch(error => {
    if (error.syscall) throw error;
    throw /^LIMIT_FILE/.test(error.code) ? tooLarge() : unreadable();
  });
  return request.files.map(file => ({
    path: file.path,
    name: file.originalname,
  }));
}

/** Writes a stream to a file, or throws what `overLimit` gives once it passes what an import takes. */
export const saveStream = (stream, file, overLimit) =>
  pipeline(
    stream,
    async function* (chunks) {
      let size = 0;
      for await (const chunk of chunks) {
        if ((size += chunk.length) > MOST_BYTES) throw overLimit();
        yield chunk;
      }
    },
    createWriteStream(file),
  );

/** Saves a request's files in `folder`: those of a multipart form, or else its whole body. */
export async function receiveFiles(request, response, folder) {
  if (Number(request.get('Content-Length')) > MOST_BYTES) throw tooLarge();
  if (request.is('multipart')) return receiveForm(request, response, folder);
  const file = { path: path.join(folder, 'upload'), name: 'The upload' };
  await saveStream(request, file.path, tooLarge);
  return [file];
}
