import { addMinutes } from 'date-fns/addMinutes';
import ical from 'ical-generator';
import { getTranslator } from '../i18n/index.js';

// A calendar applies a cancellation only if it has the invitation's UID and a higher SEQUENCE.
const EVENT_STATES = {
  REQUEST: { sequence: 0, status: 'CONFIRMED' },
  CANCEL: { sequence: 1, status: 'CANCELLED' },
};

function formatStartTime({ startsAt, locale, timeZone }) {
  return new Intl.DateTimeFormat(locale, {
    timeZone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  }).format(startsAt);
}

/** Times are in UTC. The recipient is the only attendee, so neither participant learns the other's address. */
function buildCalendar(config, invitation, summary) {
  const calendar = ical({
    method: invitation.method,
    prodId: { company: 'Chairwell', product: 'Interviews' },
  });
  calendar.createEvent({
    ...EVENT_STATES[invitation.method],
    id: invitation.interviewId,
    start: invitation.startsAt,
    end: addMinutes(invitation.startsAt, invitation.durationMinutes),
    summary,
    description: invitation.listingTitle,
    location: invitation.location || null,
    organizer: { name: 'Chairwell', email: config.supportEmail },
    attendees: [{ email: invitation.email, status: 'ACCEPTED', rsvp: false }],
  });
  return calendar.toString();
}

/** Returns the `sendEmail` options for a calendar invitation or cancellation. */
export function buildCalendarEmail(config, invitation) {
  const { method, locale, listingTitle, location } = invitation;
  const t = getTranslator(locale, 'interviews');
  const summary = invitation.counterpartName
    ? t('summary', { name: invitation.counterpartName })
    : t('anonymousSummary');
  const details = [
    listingTitle && t('job', { listingTitle }),
    location && t('location', { location }),
    t('duration', { minutes: invitation.durationMinutes }),
  ];
  return {
    to: invitation.email,
    locale,
    subject: t(`${method}.subject`, { summary }),
    sections: [
      { text: t(`${method}.introduction`) },
      { text: formatStartTime(invitation), isProminent: true },
      { text: details.filter(Boolean).join('\n') },
      { text: t(`${method}.nextStep`) },
    ],
    icalEvent: { method, filename: 'interview.ics', content: buildCalendar(config, invitation, summary) },
  };
}
