import { DateTimePickerHost } from '@/components/app/DateTimePickerHost';
import { createNativeServices } from '@/device/native/createNativeServices';
import { registerApp } from '@/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');

registerApp(createNativeServices(apiUrl), DateTimePickerHost);
