import { api, getResponseData, getTokenParams } from './api';
import { getDataAttribute, getElement } from './dom';
import { handleSubmit, showFieldError } from './form';
import { getGuestPath, saveGuest } from './savedGuests';
import { getIdempotencyKey } from './storage';

export function setUpMatchForm(form: HTMLFormElement): void {
  const phoneInput = getElement<HTMLInputElement>('[name=phone]', form);

  handleSubmit(form, async () => {
    const phone = phoneInput.value.trim();
    if (phone === '') return showFieldError(phoneInput, 'Enter the number that got the text.');
    // One key per event identifies this browser, so the same number matches here again and nowhere else.
    const body = { idempotencyKey: getIdempotencyKey(getDataAttribute(document.body, 'eventId')), phone };
    const guest = await getResponseData(api.POST('/t/{token}/match', { params: getTokenParams(), body }));
    saveGuest(guest);
    location.assign(getGuestPath(guest.token));
  });
}
