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

const ICONS_BY_STATUS = {
  viewed: { icon: 'eye-outline', tone: 'info' },
  shortlisted: { icon: 'star-outline', tone: 'warning' },
  interview: { icon: 'calendar-outline', tone: 'warning' },
  offered: { icon: 'mail-open-outline', tone: 'success' },
  hired: { icon: 'ribbon-outline', tone: 'success' },
  rejected: { icon: 'document-text-outline', tone: 'neutral' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

export function NotificationIcon({ notification: { type, details } }) {
  const iconProps =
    type === 'application_status_changed' ? ICONS_BY_STATUS[details.status] : ICONS_BY_TYPE[type];
  return <IconTile {...iconProps} size={40} />;
}
