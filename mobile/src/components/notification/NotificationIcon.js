import { STATUS_APPEARANCE } from '../application/statusAppearance';
import { IconTile } from '../ui/IconTile';

const ICONS_BY_TYPE = {
  application_submitted: { icon: 'person-add-outline', tone: 'info' },
  interview_proposed: { icon: 'calendar-outline', tone: 'warning' },
  interview_scheduled: { icon: 'calendar-outline', tone: 'success' },
  interview_cancelled: { icon: 'calendar-clear-outline', tone: 'error' },
  applicants_waiting: { icon: 'people-outline', tone: 'warning' },
  listing_ended: { icon: 'flag-outline', tone: 'neutral' },
  listing_expiring: { icon: 'hourglass-outline', tone: 'warning' },
  listing_expired: { icon: 'time-outline', tone: 'error' },
  saved_search_match: { icon: 'search-outline', tone: 'accent' },
};

export function NotificationIcon({ notification: { type, details } }) {
  const iconProps =
    type === 'application_status_changed' ? STATUS_APPEARANCE[details.status] : ICONS_BY_TYPE[type];
  return <IconTile {...iconProps} size={40} />;
}
