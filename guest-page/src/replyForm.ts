import { api, ApiError, getResponseData, getTokenParams, type Schemas } from './api';
import { showSavedReply } from './confirmation';
import { applyAvailability, getDishRows, getSelectedClaims } from './dishes';
import { cloneTemplate, getElement, getElements, getScrollBehavior } from './dom';
import { handleSubmit, showAlert } from './form';
import { getStepperValue, setStepperValue, setUpStepper } from './stepper';
import { readStoredValue, writeStoredValue } from './storage';

type Reply = Required<Schemas['ReplyFields']>;
type ReplyDetails = Omit<Reply, 'status'>;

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

function getCompanionInputs(form: HTMLFormElement): HTMLInputElement[] {
  return getElements('.companion-inputs input:not([hidden])', form);
}

function readDetails(form: HTMLFormElement): ReplyDetails {
  return {
    partySize: getPartySize(form),
    companionNames: getCompanionInputs(form).map((input) => input.value),
    noteToHost: getElement<HTMLTextAreaElement>('[name=noteToHost]', form).value,
  };
}

function getDraftKey(): string {
  return `festoon:draft:${getTokenParams().path.token}`;
}

/** In-app browsers reload freely. The answer itself is not restored, because it would look as if it had been sent. */
function keepDraft(form: HTMLFormElement): void {
  const draft = readStoredValue<ReplyDetails>(getDraftKey());
  if (draft) {
    setStepperValue(getElement('[name=partySize]', form), draft.partySize);
    getCompanionInputs(form).forEach((input, index) => (input.value = draft.companionNames[index] ?? ''));
    getElement<HTMLTextAreaElement>('[name=noteToHost]', form).value = draft.noteToHost;
  }
  form.addEventListener('input', () => writeStoredValue(getDraftKey(), readDetails(form)));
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
  if ('unanswered' in form.dataset) keepDraft(form);

  // Enter moves on from a name or a number; it must not send a reply that is half filled in.
  form.addEventListener('keydown', (event) => {
    if (event.key !== 'Enter' || !(event.target instanceof HTMLInputElement) || event.target.type === 'radio') return;
    event.preventDefault();
    const nextInput = event.target.nextElementSibling;
    if (nextInput instanceof HTMLInputElement && !nextInput.hidden) nextInput.focus();
  });

  // An answer reveals the rest of the form, which would otherwise open below the screen.
  getElement('.answers', form).addEventListener('change', () =>
    form.scrollIntoView({ block: 'nearest', behavior: getScrollBehavior() }),
  );

  handleSubmit(form, async () => {
    const status = getElement<HTMLInputElement>('[name=status]:checked', form).value as Reply['status'];
    const body = { status, ...readDetails(form) };
    await getResponseData(api.PUT('/g/{token}/reply', { params: getTokenParams(), body }));
    writeStoredValue(getDraftKey(), null);
    if (status !== 'yes' || (await saveClaims(form))) showSavedReply();
  });
}
