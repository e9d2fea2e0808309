import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: 1 },
      // A mutation that is retried, or paused offline and resumed later, could charge the user unexpectedly.
      mutations: { retry: false, networkMode: 'always' },
    },
  });
}
