import { i18n } from '@/i18n';

/** A call that gave no usable reply. `message` is worded for the driver. */
export class RequestFailure extends Error {
  /** `kind` is unreachable, signedOut, refused, server or insecure. */
  constructor(kind, { message, status, code, field, why } = {}) {
    super(message ?? i18n.t(`common.failure.${kind}`));
    Object.assign(this, {
      name: 'RequestFailure',
      kind,
      status,
      code,
      field,
      why,
    });
  }
}

/** For `catch`: a failed call gives undefined, and any other error is thrown on. */
export function ignoreFailedRequest(error) {
  if (error.name !== 'RequestFailure') throw error;
}

/** What a slice can hold of an error. */
export const plainFailure = ({ kind, status, code, field, message }) => ({
  kind,
  status,
  code,
  field,
  message,
});

/** Whether the same request could succeed later. */
export const isTemporary = ({ kind, status }) =>
  kind !== 'refused' || status === 408 || status === 429;
