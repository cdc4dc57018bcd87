export function getElement<T extends Element = HTMLElement>(selector: string, root: ParentNode = document): T {
  const element = root.querySelector<T>(selector);
  if (!element) throw new Error(`No element matches selector=${selector}`);
  return element;
}

export function getElements<T extends Element = HTMLElement>(selector: string, root: ParentNode = document): T[] {
  return [...root.querySelectorAll<T>(selector)];
}

export function getDataAttribute(element: HTMLElement, name: string): string {
  const value = element.dataset[name];
  if (value === undefined) throw new Error(`<${element.localName}> has no dataset.${name}`);
  return value;
}

export function cloneTemplate<T extends Element = HTMLElement>(selector: string): T {
  return getElement<T>('*', getElement<HTMLTemplateElement>(selector).content).cloneNode(true) as T;
}

export function prefersReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

export function getScrollBehavior(): ScrollBehavior {
  return prefersReducedMotion() ? 'instant' : 'smooth';
}
