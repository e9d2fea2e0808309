import { create } from 'zustand';

export const OUTCOME_OPTIONS = {
  model: ['succeed', 'fail', 'hang', 'refuse', 'dropImage'],
  purchase: ['paid', 'cancelled', 'failed', 'pending', 'storeUnreachable'],
  network: ['online', 'offline'],
  permissions: ['granted', 'denied'],
  disk: ['writable', 'full'],
} as const;

export type OutcomeName = keyof typeof OUTCOME_OPTIONS;

type Outcomes = { [Name in OutcomeName]: (typeof OUTCOME_OPTIONS)[Name][number] };

export const useOutcomeStore = create<Outcomes>(() => ({
  model: 'succeed',
  purchase: 'paid',
  network: 'online',
  permissions: 'granted',
  disk: 'writable',
}));
