import type { Alert } from '@caregiver-alerts/contract';

/** What is wrong, for trouble, or the safety system's own word for a type that we do not know. */
export const detailOf = ({ type, detail }: Pick<Alert, 'type' | 'detail'>): string | null =>
  detail && type === 'other' ? `Sent as “${detail}”` : detail;
