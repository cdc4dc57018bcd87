import { getElement } from './dom';

const FEEDBACK_DURATION_MS = 2000;

export function setUpOwnLink(container: HTMLElement): void {
  const input = getElement<HTMLInputElement>('input', container);
  const button = getElement('button', container);

  input.addEventListener('focus', () => input.select());
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(input.value);
      button.textContent = 'Copied';
      setTimeout(() => (button.textContent = 'Copy'), FEEDBACK_DURATION_MS);
    } catch {
      // In-app browsers and plain HTTP deny the clipboard; selected text can still be copied from the system menu.
      input.focus();
    }
  });
}
