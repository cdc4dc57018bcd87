/** The dev server runs on the same machine as Metro, unless EXPO_PUBLIC_API_URL names another. */
export function getDevApiUrl(metroHostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
