import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

registerDynamicLanguage({ kotlin, swift });

export const ANDROID_MAIN = 'android/app/src/main';

export const inApp = (...parts) => path.resolve(__dirname, '../..', ...parts);

export const read = file => readFileSync(inApp(file), 'utf8');

/** The files under a folder of the app whose names match, as paths from the app's root. */
export const filesIn = (folder, pattern) =>
  readdirSync(inApp(folder), { recursive: true })
    .map(file => `${folder}/${file.replaceAll(path.sep, '/')}`)
    .filter(file => pattern.test(file));

export const iosFiles = pattern =>
  ['ios/EvFuel', 'ios/Shared', 'ios/Widgets'].flatMap(folder =>
    filesIn(folder, pattern),
  );

export const parseXml = text =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );

export const parseCode = (file, text = read(file)) =>
  parse(file.endsWith('.kt') ? 'kotlin' : 'swift', text).root();

export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
