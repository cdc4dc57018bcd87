import { useState } from 'react';

export interface SheetValue<T> {
  /** Stays set while the sheet slides out. */
  value: T | undefined;
  isOpen: boolean;
  /** Changes with each `open`; use it as the sheet's key to reset its form. */
  key: number;
  open: (value: T) => void;
  close: () => void;
}

/** The state of a sheet that is opened for one item. */
export function useSheetValue<T>(): SheetValue<T> {
  const [state, setState] = useState<{ value: T | undefined; isOpen: boolean; key: number }>({
    value: undefined,
    isOpen: false,
    key: 0,
  });
  return {
    ...state,
    open: (value) => setState(({ key }) => ({ value, isOpen: true, key: key + 1 })),
    close: () => setState((current) => ({ ...current, isOpen: false })),
  };
}
