import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';

const LOCALES = { en: enIN, hi };
// Hindi names the part of the day where English has am and pm.
const DAY_PERIODS = [
  { endHour: 4, name: 'night' },
  { endHour: 12, name: 'morning' },
  { endHour: 16, name: 'afternoon' },
  { endHour: 20, name: 'evening' },
  { endHour: 24, name: 'night' },
];

/** `value` is a Date, an ISO timestamp or a YYYY-MM-DD date, which is not shifted by time zone. */
export function formatDate(value, pattern = 'd MMMM yyyy') {
  const date = typeof value === 'string' ? parseISO(value) : value;
  return format(date, pattern, { locale: LOCALES[i18n.language] });
}

export function formatTime(timestamp) {
  const date = new Date(timestamp);
  const period = DAY_PERIODS.find(({ endHour }) => date.getHours() < endHour);
  return i18n.t(`dates.time.${period.name}`, {
    time: format(date, 'h:mm'),
    meridiem: format(date, 'aaa'),
  });
}

export function formatWeekdayDate(timestamp) {
  return formatDate(timestamp, isThisYear(timestamp) ? 'EEEE, d MMMM' : 'EEEE, d MMMM yyyy');
}

export function formatDay(timestamp) {
  if (isToday(timestamp)) return i18n.t('dates.today');
  if (isYesterday(timestamp)) return i18n.t('dates.yesterday');
  return formatDate(timestamp, isThisYear(timestamp) ? 'd MMMM' : 'd MMMM yyyy');
}

export function formatDayAndTime(timestamp) {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

export function formatElapsedTime(timestamp) {
  const minuteCount = differenceInMinutes(Date.now(), timestamp);
  const dayCount = differenceInCalendarDays(Date.now(), timestamp);
  if (minuteCount < 1) return i18n.t('dates.justNow');
  if (minuteCount < 60) return i18n.t('dates.minutesAgo', { count: minuteCount });
  if (dayCount === 0) return i18n.t('dates.hoursAgo', { count: Math.floor(minuteCount / 60) });
  if (dayCount < 7) return i18n.t('dates.daysAgo', { count: dayCount });
  return formatDay(timestamp);
}
