import { KINDS } from './kinds.js';
import { emptyReport } from './report.js';

export async function job({ kind, files, asOf, workDir }, progress) {
  const { read } = await KINDS[kind].reader();
  const report = emptyReport(kind);
  const data = await read(files, { asOf, workDir, report, progress });
  return { ...data, report };
}
