import { ApiError } from '../platform/http/ApiError.js';

/**
 * Input that cannot be imported. The wording names the cause and, where there is one, the fix; `field`
 * is the option that makes that fix. `reason` tells a feed what kind of failure it met.
 */
export class ImportError extends ApiError {
  constructor(wording, { field, reason } = {}) {
    super(422, 'cannotImport', wording, { field });
    this.reason = reason;
  }
}

export const emptyFile = name =>
  new ImportError({
    en: `${name} is empty.`,
    ko: `${name}: 빈 파일입니다.`,
  });

/** Stops the import of a file with no date of its own, so that old data never passes for live. */
export function needAsOf({ name }, { asOf }) {
  if (!asOf)
    throw new ImportError(
      {
        en: `${name} does not say when it was published. Give that time, or "now" if it is fresh.`,
        ko: `${name}에는 공개 시각이 없습니다. 공개 시각을 입력하거나, 방금 공개된 파일이라고 표시하세요.`,
      },
      { field: 'asOf' },
    );
}
