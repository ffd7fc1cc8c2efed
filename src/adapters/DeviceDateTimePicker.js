import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../components/ui/Button';
import { ModalSheet } from '../components/ui/ModalSheet';

/** Resolves to the chosen date, or to null if the dialog is dismissed. */
function openAndroidDialog(mode, value) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    });
  });
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimePicker({ value, onChange, onClose }) {
  const runDialogs = useEffectEvent(async () => {
    const date = await openAndroidDialog('date', value);
    const dateTime = date && (await openAndroidDialog('time', date));
    if (dateTime) onChange(dateTime);
    onClose();
  });
  useEffect(() => {
    runDialogs();
  }, []);
  return null;
}

function IosDateTimePicker({ title, value, onChange, onClose }) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(value);
  function confirmDate() {
    onChange(date);
    onClose();
  }
  return (
    <ModalSheet title={title} isContentDraggable={false} onClose={onClose}>
      <DateTimePicker
        mode="datetime"
        display="spinner"
        locale={`${i18n.language}-IN`}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
      <Button label={t('common.done')} onPress={confirmDate} />
    </ModalSheet>
  );
}

/** Open while mounted. `value` and the argument of `onChange` are Date objects. */
export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
