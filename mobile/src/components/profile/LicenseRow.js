import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { MenuRow } from '../ui/MenuRow';

/** A license is valid through its expiry date. */
function isLicenseExpired({ expiresOn }) {
  return expiresOn !== null && differenceInCalendarDays(parseISO(expiresOn), new Date()) < 0;
}

export function LicenseRow({ license, onPress }) {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatters();
  const { type, issuingRegion, number, expiresOn } = license;
  const isExpired = isLicenseExpired(license);
  const lines = [
    number ? t('licenses.regionAndNumber', { issuingRegion, number }) : issuingRegion,
    expiresOn && t(isExpired ? 'licenses.expired' : 'licenses.expires', { date: formatDate(expiresOn) }),
  ];
  return (
    <MenuRow
      icon={isExpired ? 'alert-circle-outline' : 'id-card-outline'}
      tone={isExpired ? 'warning' : 'accent'}
      label={type}
      description={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
