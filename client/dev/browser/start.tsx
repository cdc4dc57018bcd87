import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { Asset } from 'expo-asset';
import { TextInput } from 'react-native';

import { nativeClipboard } from '@/device/native/clipboard';
import { registerApp } from '@/registerApp';

import { getDevApiUrl } from '../apiUrl';
import { createStandInServices } from '../standIns/createStandInServices';
import { createDevSettingsStore } from '../standIns/settings';
import { API_URL_STORAGE_KEY, SETTINGS_STORAGE_KEY } from '../standIns/storageKeys';
import { createDeviceActivity } from '../standIns/systemUi';
import { BrowserHost } from './BrowserHost';
import { browserSystemUi } from './browserSystemUi';
import type { DevControls } from './controls';
import { applyFontScale } from './fontScale';

// The Lottie player otherwise downloads its WebAssembly from a CDN.
// eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro resolves assets through require.
const lottieWasm = Asset.fromModule(require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm'));
setWasmUrl(new URL(lottieWasm.uri, location.origin).href);

// BottomSheetTextInput calls this on blur, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput = () => TextInput.State.currentlyFocusedField() as never;

const settingsStore = createDevSettingsStore(JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'));
settingsStore.subscribe((settings) => localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings)));

const { fontScale } = settingsStore.getState();
if (fontScale !== 1) applyFontScale(fontScale);

const controls: DevControls = { settingsStore, activity: createDeviceActivity() };
window.devControls = controls;

const services = createStandInServices(
  { ...controls, systemUi: browserSystemUi },
  {
    apiUrl: localStorage.getItem(API_URL_STORAGE_KEY) ?? getDevApiUrl(location.hostname),
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
  },
);

// expo-clipboard works in a browser, so a copied link can be pasted into another tab.
registerApp({ ...services, clipboard: nativeClipboard }, ({ children }) => (
  <BrowserHost settingsStore={settingsStore}>{children}</BrowserHost>
));
