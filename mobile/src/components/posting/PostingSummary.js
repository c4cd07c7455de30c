import { countDaysUntil, EXPIRY_REMINDER_DAYS } from '@chairwell/common/listingExpiry.js';
import { OPEN_LISTING_STATUSES } from '@chairwell/common/listingStatus.js';
import { hasStatedPay } from '@chairwell/common/payFormatters.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePayText } from '../../hooks/usePayText';
import { radius } from '../../theme';
import { getListingIcon } from '../listing/listingIcons';
import { MediaImage } from '../media/MediaImage';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const STATUS_TONES = {
  draft: 'neutral',
  active: 'success',
  paused: 'warning',
  closed: 'neutral',
  expired: 'error',
  removed: 'error',
};

function RemainingDays({ listing }) {
  const { t } = useTranslation('posting');
  const currentTime = useCurrentTime();
  const endDates = [listing.expiresOn, listing.availableUntil].filter(Boolean);
  const dayCount = Math.min(...endDates.map((date) => countDaysUntil(date, listing.timeZone, currentTime)));
  return (
    <Text variant="footnote" color={dayCount <= EXPIRY_REMINDER_DAYS ? 'warning' : 'onSurfaceVariant'}>
      {dayCount > 0 ? t('card.daysLeft', { count: dayCount }) : t('card.lastDay')}
    </Text>
  );
}

export function PostingSummary({ listing }) {
  const { t } = useTranslation('posting');
  const { formatPay } = usePayText();
  const status = listing.removedAt ? 'removed' : listing.status;
  return (
    <Row gap="md" style={styles.summary}>
      <MediaImage
        mediaId={listing.coverMediaId}
        size="thumbnail"
        fallbackIcon={getListingIcon(listing)}
        style={styles.photo}
      />
      <Column isFlexible gap="xs">
        <Column>
          <Text variant="bodyStrong">{listing.title}</Text>
          <Text variant="footnote" color="onSurfaceVariant">
            {`${t(`trade:kind.${listing.kind}`)} · ${listing.business.name}`}
          </Text>
        </Column>
        <Text variant="label" color={hasStatedPay(listing) ? 'accent' : 'onSurfaceVariant'}>
          {formatPay(listing)}
        </Text>
        <Row canWrap>
          <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
          {OPEN_LISTING_STATUSES.includes(status) && <RemainingDays listing={listing} />}
          {status === 'expired' && (
            <Text variant="footnote" color="error">
              {t('card.expiredPrompt')}
            </Text>
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'stretch' },
  photo: { width: 76, borderRadius: radius.md },
});
