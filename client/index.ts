import { registerApp } from '@/registerApp';
import { DateTimePickerHost } from '@/components/DateTimePickerHost';
import { createNativeServices } from '@/device/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');

registerApp(createNativeServices(apiUrl), DateTimePickerHost);
