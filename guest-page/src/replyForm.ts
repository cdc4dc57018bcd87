import { api, ApiError, getResponseData, getTokenParams, type Schemas } from './api';
import { showSavedReply } from './confirmation';
import { applyAvailability, getDishRows, getSelectedClaims } from './dishes';
import { cloneTemplate, getElement, getElements } from './dom';
import { handleSubmit, showAlert } from './form';
import { getStepperValue, setUpStepper } from './stepper';

type Reply = Schemas['ReplyFields'];

const REFUSED_CLAIM_CODES = ['already_covered', 'dish_removed'];

function getPartySize(form: HTMLFormElement): number {
  return getStepperValue(getElement('[name=partySize]', form));
}

/** Surplus inputs are hidden, not removed, so that lowering the party size by mistake loses no name. */
function updateCompanionInputs(form: HTMLFormElement): void {
  const container = getElement('.companion-inputs', form);
  const companionCount = getPartySize(form) - 1;
  while (container.childElementCount < companionCount) {
    const input = cloneTemplate('#companion-template');
    input.ariaLabel = `Name of guest ${container.childElementCount + 1}`;
    container.append(input);
  }
  getElements('input', container).forEach((input, index) => (input.hidden = index >= companionCount));
}

function readReply(form: HTMLFormElement): Reply {
  const status = getElement<HTMLInputElement>('[name=status]:checked', form).value as Reply['status'];
  const noteToHost = getElement<HTMLTextAreaElement>('[name=noteToHost]', form).value;
  if (status === 'no') return { status, partySize: 1, companionNames: [], noteToHost };

  const companionNames = getElements<HTMLInputElement>('.companion-inputs input:not([hidden])', form)
    .map((input) => input.value.trim())
    .filter((name) => name !== '');
  return { status, partySize: getPartySize(form), companionNames, noteToHost };
}

/** Returns false, after showing what changed, when the dish list no longer allows the selected claims. */
async function saveClaims(form: HTMLFormElement): Promise<boolean> {
  const params = getTokenParams();
  const rows = getDishRows(form);
  if (rows.length === 0) return true;
  try {
    await getResponseData(api.POST('/g/{token}/claims', { params, body: { claims: getSelectedClaims(rows) } }));
    return true;
  } catch (error) {
    if (!(error instanceof ApiError && REFUSED_CLAIM_CODES.includes(error.body?.code ?? ''))) throw error;
    const sentences = applyAvailability(rows, await getResponseData(api.GET('/g/{token}/dishes', { params })));
    if (sentences.length === 0) throw error;
    showAlert(form, `Your yes is saved. ${sentences.join(' ')} Check what you’re bringing and send again.`);
    return false;
  }
}

export function setUpReplyForm(form: HTMLFormElement): void {
  getElements('.stepper', form).forEach(setUpStepper);
  getElement('[name=partySize]', form).addEventListener('input', () => updateCompanionInputs(form));
  updateCompanionInputs(form);

  // Enter moves on from a name or a number; it must not send a reply that is half filled in.
  form.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || !(event.target instanceof HTMLInputElement) || event.target.type === 'radio') return;
    event.preventDefault();
    const nextInput = event.target.nextElementSibling;
    if (nextInput instanceof HTMLInputElement && !nextInput.hidden) nextInput.focus();
  });

  // The first answer reveals the rest of the form, which would otherwise open below the screen.
  const revealForm = (): void => form.scrollIntoView({ block: 'nearest' });
  getElement('.answers', form).addEventListener('change', revealForm, { once: true });

  handleSubmit(form, async () => {
    const reply = readReply(form);
    await getResponseData(api.PUT('/g/{token}/reply', { params: getTokenParams(), body: reply }));
    if (reply.status !== 'yes' || (await saveClaims(form))) showSavedReply();
  });
}
