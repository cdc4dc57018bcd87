import type { Schemas } from './api';
import { getElement, getElements } from './dom';
import { getStepperValue, setStepperValue } from './stepper';

interface DishRow {
  element: HTMLElement;
  name: string;
  checkbox: HTMLInputElement;
  /** Null for a dish of which at most one is available. */
  quantityInput: HTMLInputElement | null;
}

export function getDishRows(form: HTMLFormElement): DishRow[] {
  return getElements('.dish', form).map((element) => ({
    element,
    name: getElement('.dish-name', element).textContent,
    checkbox: getElement<HTMLInputElement>('[type=checkbox]', element),
    quantityInput: element.querySelector<HTMLInputElement>('[type=number]'),
  }));
}

function getSelectedQuantity({ checkbox, quantityInput }: DishRow): number {
  if (!checkbox.checked) return 0;
  return quantityInput ? getStepperValue(quantityInput) : 1;
}

export function getSelectedClaims(rows: DishRow[]): Schemas['ClaimsRequest']['claims'] {
  return rows
    .map((row) => ({ dishId: row.checkbox.value, quantity: getSelectedQuantity(row) }))
    .filter(({ quantity }) => quantity > 0);
}

/** Lowers each row to what is still available, and returns a sentence for each selection that this changed. */
export function applyAvailability(rows: DishRow[], dishes: Schemas['DishAvailability'][]): string[] {
  const sentences: string[] = [];

  for (const row of rows) {
    const { element, name, checkbox, quantityInput } = row;
    const available = dishes.find(({ id }) => id === checkbox.value)?.availableQuantity;
    const selected = getSelectedQuantity(row);

    if (available === undefined) {
      element.remove();
      if (selected > 0) sentences.push(`${name} is no longer on the list.`);
      continue;
    }
    if (selected > available) {
      sentences.push(available === 0 ? `Someone else just took ${name}.` : `${name} only needs ${available} more now.`);
    }
    checkbox.disabled = available === 0;
    checkbox.checked &&= available > 0;
    if (quantityInput) {
      quantityInput.max = String(Math.max(available, 1));
      setStepperValue(quantityInput, selected);
    }
    getElement('.dish-needed', element).textContent = `${available} more needed`;
  }
  return sentences;
}
