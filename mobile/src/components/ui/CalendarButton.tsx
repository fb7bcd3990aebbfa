import { createDay, type Day } from '@cuadre/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLanguage } from '../../i18n/hooks.ts';
import { Button } from './Button.tsx';
import { IconButton } from './IconButton.tsx';
import { Sheet } from './Sheet.tsx';

interface CalendarButtonProps {
  title: string;
  value: Day | null;
  onPick: (day: Day) => void;
}

/** Opens the phone's own date picker, which works in the device's time zone. */
export function CalendarButton({ title, value, onPick }: CalendarButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [iosDate, setIosDate] = useState<Date | null>(null);

  const pickDate = (date: Date): void => {
    const day = createDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
    setIosDate(null);
    if (day !== null) onPick(day);
  };

  const openPicker = (): void => {
    const initialDate = value === null ? new Date() : new Date(`${value}T12:00:00`);
    if (Platform.OS === 'ios') setIosDate(initialDate);
    else
      DateTimePickerAndroid.open({
        value: initialDate,
        onValueChange: (_event, date) => pickDate(date),
      });
  };

  return (
    <>
      <IconButton icon={Calendar} label={t('field.openCalendar')} onPress={openPicker} />
      {iosDate && (
        <Sheet
          title={title}
          onClose={() => setIosDate(null)}
          footer={<Button label={t('common.done')} onPress={() => pickDate(iosDate)} />}
        >
          <DateTimePicker
            display="inline"
            locale={language}
            value={iosDate}
            onValueChange={(_event, date) => setIosDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
