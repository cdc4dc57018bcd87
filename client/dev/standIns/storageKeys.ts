// The end-to-end tests write these localStorage keys before the app starts.
export const TOKEN_STORAGE_KEY = 'dev/token';
export const SETTINGS_STORAGE_KEY = 'dev/settings';
export const API_URL_STORAGE_KEY = 'dev/apiUrl';
