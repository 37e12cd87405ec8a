import { failureOf, http } from './http.js';

/** Uploads files to an importer, and resolves to its report. */
export async function importFiles(kind, files, params) {
  const form = new FormData();
  for (const file of files) form.append('file', file);
  // A reply in lines keeps proxies from giving up on a long import. The last line is the outcome.
  const { report, error } = await http.post(`/imports/${kind}`, form, {
    baseURL: '/',
    params,
    headers: { Accept: 'application/x-ndjson' },
    transformResponse: text => JSON.parse(text.trim().split('\n').at(-1)),
  });
  if (!report) throw failureOf(error);
  return report;
}

export async function downloadExport(what) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    await http.get(`/exports/${what}`, { responseType: 'blob' }),
  );
  link.download = `${what}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}
