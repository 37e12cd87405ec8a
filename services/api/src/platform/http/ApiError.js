/** A refusal to show to the caller. `wording` is `{ en, ko }`, or one text for both languages. */
export class ApiError extends Error {
  constructor(status, code, wording, { field, retryAfterS } = {}) {
    super(wording.en ?? wording);
    Object.assign(this, { status, code, wording, field, retryAfterS });
  }

  toReply(language) {
    const message = this.wording[language] ?? this.message;
    return { error: { code: this.code, message, field: this.field } };
  }
}
