import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/AdaptersContext';
import { IconButton } from '../../../components/ui/Button';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import { useSettingsPrompt } from '../../../components/ui/useSettingsPrompt';
import { formatWeekdayDate } from '../../../lib/dates';
import { showErrorToast } from '../../../lib/toasts';
import { createCalendarEvent, formatEventTimes, isRsvpOpen } from '../events';

export function EventDetails({ post }) {
  const { t } = useTranslation();
  const { calendar } = useAdapters();
  const promptForSettings = useSettingsPrompt();

  async function addToCalendar() {
    if (await calendar.requestPermission()) {
      await calendar
        .openEventEditor(createCalendarEvent(post))
        .catch(() => showErrorToast(t('errors.no_external_app')));
    } else {
      await promptForSettings('calendar');
    }
  }

  return (
    <RowGroup>
      {post.eventStart && (
        <ListRow
          icon={CalendarIcon}
          title={formatWeekdayDate(post.eventStart)}
          subtitle={formatEventTimes(post)}
          action={
            isRsvpOpen(post) && (
              <IconButton
                label={t('news.addToCalendar')}
                icon={CalendarPlusIcon}
                onPress={addToCalendar}
              />
            )
          }
        />
      )}
      {post.venue && <ListRow icon={MapPinIcon} title={post.venue} />}
    </RowGroup>
  );
}
