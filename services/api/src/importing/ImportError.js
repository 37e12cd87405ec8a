import { ApiError } from '../platform/http/ApiError.js';

/** Input that cannot be imported. The message names the cause and, where there is one, the fix. */
export class ImportError extends ApiError {
  constructor(message) {
    super(422, 'cannotImport', message);
  }
}

/** Stops the import of a file with no date of its own, so that old data never passes for live. */
export function needAsOf(file, { asOf }) {
  if (!asOf)
    throw new ImportError(
      `${file.name} does not say when it was published. Give that time with --as-of (asOf in an upload), or "now" if it is fresh.`,
    );
}
