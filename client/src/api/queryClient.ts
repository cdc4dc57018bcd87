import { QueryClient } from '@tanstack/react-query';

export const queryKeys = {
  account: ['account'] as const,
  replies: (eventId: string) => ['replies', eventId] as const,
  thankYou: (eventId: string) => ['thankYou', eventId] as const,
};

/** The sync loop invalidates queries on foreground, on reconnect and on a live notice, so they do not retry or poll. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity, retry: false, networkMode: 'always' },
    mutations: { gcTime: 0, networkMode: 'always' },
  },
});
