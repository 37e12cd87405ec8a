/** A refusal to show to the caller. `wording` is `{ en, ko }`, or one text for both languages. */
export class ApiError extends Error {
  constructor(status, code, wording, { field, why, retryAfterS } = {}) {
    super(wording.en ?? wording);
    Object.assign(this, { status, code, wording, field, why, retryAfterS });
  }

  toReply(language) {
    const message = this.wording[language] ?? this.message;
    const { code, field, why } = this;
    return { error: { code, message, field, why } };
  }
}
