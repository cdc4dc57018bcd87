import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

import type { DateTimePicker, DateTimeRequest } from '../dateTimePicker';
import { nativeLocale } from './locale';

export interface PendingDateTimeRequest extends DateTimeRequest {
  resolve(date: Date | null): void;
}

/** The iOS picker is a view and not a dialog, so `DateTimePickerHost` presents the request held here. */
export const useIosPickerStore = create<{ request: PendingDateTimeRequest | null }>(() => ({ request: null }));

function openAndroidDialog({ mode, value, timeZone, minimumDate }: DateTimeRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate: mode === 'date' ? minimumDate : undefined,
      timeZoneName: timeZone,
      is24Hour: nativeLocale.uses24HourClock,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

async function openIosSheet(request: DateTimeRequest): Promise<Date | null> {
  const date = await new Promise<Date | null>((resolve) => {
    useIosPickerStore.setState({ request: { ...request, resolve } });
  });
  useIosPickerStore.setState({ request: null });
  return date;
}

export const nativeDateTimePicker: DateTimePicker = {
  pickDateTime(request) {
    Keyboard.dismiss();
    return Platform.OS === 'android' ? openAndroidDialog(request) : openIosSheet(request);
  },
};
