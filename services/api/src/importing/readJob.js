import { emptyReport } from './report.js';

export async function job({ kind, reader, files, asOf, workDir }, progress) {
  const { read } = await import(reader);
  const report = emptyReport(kind);
  const data = await read(files, { asOf, workDir, report, progress });
  return { ...data, report };
}
