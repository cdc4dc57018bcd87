function getRequiredVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; globalSetup has not run.`);
  return value;
}

export function getApiUrl(): string {
  return getRequiredVariable('E2E_API_URL');
}

export function getAppUrl(): string {
  return getRequiredVariable('E2E_APP_URL');
}
