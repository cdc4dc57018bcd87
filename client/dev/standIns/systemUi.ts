import type { CalendarEntry } from '../../src/device/calendar';
import type { DateTimeRequest } from '../../src/device/dateTimePicker';
import type { HapticKind } from '../../src/device/haptics';
import type { LocalPhoto } from '../../src/device/photos';

export interface ComposedMessage {
  channel: 'sms' | 'email';
  recipients: string[];
  subject?: string;
  body: string;
}

export interface SharedContent {
  content: string;
  fileName?: string;
}

/** The screens that the operating system would show. A boolean result is true when the user confirms. */
export interface SystemUi {
  presentComposer(message: ComposedMessage): Promise<boolean>;
  presentPermissionRequest(resource: 'contacts' | 'calendar'): Promise<boolean>;
  presentShareSheet(content: SharedContent): Promise<boolean>;
  presentDateTimePicker(request: DateTimeRequest): Promise<Date | null>;
  presentPhotoPicker(selectionLimit: number): Promise<LocalPhoto[]>;
  presentUrl(url: string): Promise<void>;
}

/** What the app has handed to the device, for tests to assert on. */
export interface DeviceActivity {
  composedMessages: ComposedMessage[];
  sharedContents: SharedContent[];
  clipboardText: string;
  calendarEntries: Record<string, CalendarEntry>;
  haptics: HapticKind[];
  /** `openSettings` is recorded as `app-settings:`. */
  openedUrls: string[];
}

export function createDeviceActivity(): DeviceActivity {
  return {
    composedMessages: [],
    sharedContents: [],
    clipboardText: '',
    calendarEntries: {},
    haptics: [],
    openedUrls: [],
  };
}
