import { getElement, getElements } from './dom';

/** The input's value as a whole number within its `min` and `max`, whatever was typed. */
export function getStepperValue(input: HTMLInputElement): number {
  return Math.max(Number(input.min), Math.min(Number(input.max), Math.round(input.valueAsNumber) || 0));
}

export function setStepperValue(input: HTMLInputElement, value: number): void {
  input.valueAsNumber = value;
  input.valueAsNumber = getStepperValue(input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function setUpStepper(stepper: HTMLElement): void {
  const input = getElement<HTMLInputElement>('input', stepper);

  for (const button of getElements<HTMLButtonElement>('button', stepper)) {
    const step = Number(button.value);
    // A disabled button would lose the keyboard focus on reaching the bound.
    const updateDisabledState = (): void => {
      button.ariaDisabled = String(getStepperValue(input) === Number(step < 0 ? input.min : input.max));
    };
    button.addEventListener('click', () => setStepperValue(input, getStepperValue(input) + step));
    input.addEventListener('input', updateDisabledState);
    updateDisabledState();
  }
  input.addEventListener('change', () => setStepperValue(input, getStepperValue(input)));
}
