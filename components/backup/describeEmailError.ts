import { hasErrorCode } from '@/api/errors';
import { describeApiError } from '@/components/account/describeApiError';
import type { Localizer } from '@/i18n/localizer';

export function describeEmailError(error: unknown, localizer: Localizer): string {
  if (hasErrorCode(error, 'invalid_email')) return localizer.t('backup.email.invalid');
  if (hasErrorCode(error, 'delivery_failed')) return localizer.t('backup.email.deliveryFailed');
  return describeApiError(error, localizer);
}
