import { create, type StoreApi, type UseBoundStore } from 'zustand';

interface PendingRequest<Input, Result> {
  input: Input;
  promise: Promise<Result>;
  resolve: (result: Result) => void;
}

export interface ScreenRequestStore<Input, Result> {
  usePendingRequest: UseBoundStore<StoreApi<{ request: PendingRequest<Input, Result> | null }>>;
  /** Calls `openScreen`, unless a request is pending already: then it returns that request's promise. */
  openRequest(input: Input, openScreen: () => void): Promise<Result>;
  settleRequest(result: Result): void;
}

/** Lets a caller await the result of a screen, as it would await a function. */
export function createScreenRequestStore<Input, Result>(): ScreenRequestStore<Input, Result> {
  const usePendingRequest = create<{ request: PendingRequest<Input, Result> | null }>(() => ({ request: null }));

  return {
    usePendingRequest,
    openRequest(input, openScreen) {
      const { request } = usePendingRequest.getState();
      if (request) return request.promise;
      let resolve!: (result: Result) => void;
      const promise = new Promise<Result>((resolvePromise) => {
        resolve = resolvePromise;
      });
      usePendingRequest.setState({ request: { input, promise, resolve } });
      openScreen();
      return promise;
    },
    settleRequest(result) {
      const { request } = usePendingRequest.getState();
      usePendingRequest.setState({ request: null });
      request?.resolve(result);
    },
  };
}
