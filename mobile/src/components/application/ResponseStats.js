import { RESPONSE_STATS_DAYS } from '@chairwell/common/applicationLimits.js';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';

function formatResponseTime(t, seconds) {
  return seconds < secondsInDay
    ? t('responseStats.withinHours', { count: Math.max(1, Math.ceil(seconds / secondsInHour)) })
    : t('responseStats.withinDays', { count: Math.ceil(seconds / secondsInDay) });
}

/** Renders nothing for a business with too few applications to measure. */
export function ResponseStats({ responseStats }) {
  const { t } = useTranslation('applications');
  const { formatNumber } = useFormatters();
  if (!responseStats) {
    return null;
  }
  const { responseRate, medianResponseSeconds } = responseStats;
  return (
    <MenuCard>
      <MenuRow
        icon="chatbubbles-outline"
        tone="accent"
        label={t('responseStats.rate', { rate: formatNumber(responseRate, { style: 'percent' }) })}
        description={t('responseStats.period', { dayCount: RESPONSE_STATS_DAYS })}
      />
      {medianResponseSeconds !== null && (
        <MenuRow icon="time-outline" tone="accent" label={formatResponseTime(t, medianResponseSeconds)} />
      )}
    </MenuCard>
  );
}
