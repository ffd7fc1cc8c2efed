import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';

import { i18n } from '../../i18n';
import { formatDate, formatDay, formatTime, formatWeekdayDate } from '../../lib/dates';
import { joinDetails } from '../../lib/text';

const DEFAULT_DURATION_HOURS = 2;

export function isRsvpOpen({ rsvpClosesAt }) {
  return Date.parse(rsvpClosesAt) > Date.now();
}

export function formatEventTimes({ eventStart, eventEnd }) {
  const start = formatTime(eventStart);
  if (!eventEnd) return start;
  const endDay = isSameDay(eventStart, eventEnd) ? '' : `${formatDate(eventEnd, 'd MMMM')}, `;
  return i18n.t('news.timeRange', { start, end: endDay + formatTime(eventEnd) });
}

/** Within a week, the weekday names the day; Hindi has one word for yesterday and tomorrow. */
export function formatUpcomingDay(timestamp) {
  const dayCount = differenceInCalendarDays(timestamp, Date.now());
  return dayCount > 0 && dayCount < 7 ? formatDate(timestamp, 'EEEE') : formatDay(timestamp);
}

export function formatShareText(post) {
  const schedule =
    post.eventStart && joinDetails(formatWeekdayDate(post.eventStart), formatEventTimes(post));
  return `${[post.title, schedule, post.venue].filter(Boolean).join('\n')}\n\n${post.body}`;
}

export function createCalendarEvent({ title, body, venue, eventStart, eventEnd }) {
  return {
    title,
    notes: body,
    location: venue ?? '',
    startDate: new Date(eventStart),
    endDate: eventEnd ? new Date(eventEnd) : addHours(eventStart, DEFAULT_DURATION_HOURS),
  };
}
