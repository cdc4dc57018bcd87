import { ApiError } from './api';
import { getElement, getElements } from './dom';

/** Errors after which the server renders a different page for this address. */
const STALE_PAGE_CODES = ['gone', 'event_ended', 'event_full'];

export function showAlert(form: HTMLFormElement, message: string): void {
  const alert = getElement('.alert', form);
  alert.hidden = false;
  getElement('p', alert).textContent = message;
  alert.scrollIntoView({ block: 'nearest' });
}

export function showFieldError(input: HTMLInputElement | HTMLTextAreaElement, message: string): void {
  getElement(`#${input.getAttribute('aria-errormessage')}`).textContent = message;
  input.ariaInvalid = 'true';
  input.focus();
}

function clearErrors(form: HTMLFormElement): void {
  getElement('.alert', form).hidden = true;
  getElements('.field-error', form).forEach((element) => element.replaceChildren());
  getElements('[aria-invalid]', form).forEach((input) => input.removeAttribute('aria-invalid'));
}

/** An input names the request fields that it supplies in `data-fields`. */
function findInput(form: HTMLFormElement, fieldPath: string): HTMLInputElement | null {
  const [fieldName = ''] = fieldPath.split('.');
  return form.querySelector(`[data-fields~="${CSS.escape(fieldName)}"]`);
}

function showRequestError(form: HTMLFormElement, error: unknown): void {
  if (!(error instanceof ApiError)) {
    showAlert(
      form,
      'That didn’t go through. Check your connection and try again. Everything you entered is still here.',
    );
  } else if (!error.body || error.status >= 500) {
    showAlert(form, 'Something went wrong on our side. Please try again. Everything you entered is still here.');
  } else if (STALE_PAGE_CODES.includes(error.body.code)) {
    location.reload();
  } else {
    const { field, message } = error.body.fields?.[0] ?? { field: '', message: error.body.message };
    const input = findInput(form, field);
    if (input) showFieldError(input, message);
    else showAlert(form, message);
  }
}

/** Runs one `submit` at a time and shows its failure in the form, whose values stay as they are. */
export function handleSubmit(form: HTMLFormElement, submit: () => Promise<void>): void {
  form.addEventListener('input', () => clearErrors(form));
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    if (form.ariaBusy === 'true') return;
    clearErrors(form);
    form.ariaBusy = 'true';
    try {
      await submit();
    } catch (error) {
      showRequestError(form, error);
    } finally {
      form.ariaBusy = 'false';
    }
  });
}
