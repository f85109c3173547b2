import { ApiError } from '@/api/errors';
import { DiskFullError } from '@/db/errors';
import type { Localizer } from '@/i18n/localizer';

/** Explains a failed request to the user. */
export function describeApiError(error: unknown, { t }: Localizer): string {
  if (!(error instanceof ApiError)) {
    return t(error instanceof DiskFullError ? 'common.diskFull' : 'common.actionFailed');
  }
  const { remainingAttempts = 0, retryAfterSeconds = 60 } = error.details;
  const minutes = Math.ceil(retryAfterSeconds / 60);
  switch (error.code) {
    case 'unreachable':
    case 'timeout':
      return t('account.errors.unreachable');
    case 'invalid_phone':
      return t('validation.phone');
    case 'country_not_allowed':
      return t('account.errors.countryNotAllowed');
    case 'delivery_failed':
      return t('account.errors.deliveryFailed');
    case 'code_incorrect':
      return t('account.errors.codeIncorrect', { remainingAttempts });
    case 'code_expired':
      return t('account.errors.codeExpired');
    case 'code_locked':
      return t('account.errors.codeLocked', { minutes });
    case 'rate_limited':
      return t('account.errors.rateLimited', { minutes });
    case 'unauthorized':
      return t('account.states.signInNeeded.message');
    default:
      return t('common.actionFailed');
  }
}
