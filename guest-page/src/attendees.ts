import { api, getResponseData, getTokenParams } from './api';
import { getElement } from './dom';

export function setUpShowAllAttendees(button: HTMLElement): void {
  button.addEventListener('click', async () => {
    const list = getElement('#attendee-list');
    try {
      // The fragment is rendered and escaped by the same template as the page.
      const request = api.GET('/g/{token}/attendees', { params: getTokenParams(), parseAs: 'text' });
      list.innerHTML = await getResponseData(request);
      list.focus({ preventScroll: true });
      button.remove();
    } catch {
      button.textContent = 'Couldn’t load the list. Try again';
    }
  });
}
