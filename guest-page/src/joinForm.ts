import { api, getResponseData, getTokenParams } from './api';
import { getElement } from './dom';
import { handleSubmit, showFieldError } from './form';
import { deleteSavedGuest, findSavedGuest, getGuestPath, normalizeName, saveGuest } from './savedGuests';
import { getIdempotencyKey } from './storage';

/** The token that this browser holds for `name`, unless the host has removed that guest since. */
async function findLiveToken(name: string): Promise<string | undefined> {
  const token = findSavedGuest(name)?.token;
  if (token === undefined) return undefined;
  const response = await fetch(getGuestPath(token), { method: 'HEAD' });
  if (response.status !== 410) return token;
  deleteSavedGuest(token);
  return undefined;
}

async function joinEvent(name: string, contact: string): Promise<string> {
  const params = getTokenParams();
  const isEmail = contact.includes('@');
  const body = {
    idempotencyKey: getIdempotencyKey(`${params.path.token}:${normalizeName(name)}`),
    name,
    phone: contact && !isEmail ? contact : null,
    email: isEmail ? contact : null,
  };
  const { token } = await getResponseData(api.POST('/g/{token}/join', { params, body }));
  saveGuest({ name, token });
  return token;
}

export function setUpJoinForm(form: HTMLFormElement): void {
  const nameInput = getElement<HTMLInputElement>('[name=name]', form);
  const contactInput = getElement<HTMLInputElement>('[name=contact]', form);

  handleSubmit(form, async () => {
    const name = nameInput.value.trim();
    if (name === '') return showFieldError(nameInput, 'Enter your name so the host knows who’s replying.');
    const token = (await findLiveToken(name)) ?? (await joinEvent(name, contactInput.value.trim()));
    location.assign(getGuestPath(token));
  });
}
