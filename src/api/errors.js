import { i18n } from '../i18n';

/** `status` is 0 when no response arrived. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {import('./schema').components['schemas']['ErrorResponse']} body
   */
  constructor(status, body) {
    super(body.message ?? body.code);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.body = body;
  }
}

/** True if the same request may succeed later. */
export function isTransientError(error) {
  return error.status === 0 || error.status >= 500;
}

function formatWait(secondCount) {
  if (secondCount < 90) return i18n.t('dates.seconds', { count: secondCount });
  if (secondCount < 5400) return i18n.t('dates.minutes', { count: Math.ceil(secondCount / 60) });
  return i18n.t('dates.hours', { count: Math.ceil(secondCount / 3600) });
}

export function translateError({ code, body = {} }) {
  return i18n.t([`errors.${code}`, 'errors.internal_error'], {
    count: body.remainingAttemptCount,
    wait: formatWait(body.retryAfterSeconds ?? 60),
  });
}

export function translateFieldError(code) {
  return i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid']);
}
