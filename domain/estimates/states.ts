import type { Estimate, EstimateStatus } from './estimate';

export type EstimateAction = 'edit' | 'send' | 'accept' | 'decline';

const ACTIONS: Record<EstimateStatus, readonly EstimateAction[]> = {
  draft: ['edit', 'send'],
  // A sent estimate can be revised and sent again.
  sent: ['edit', 'send', 'accept', 'decline'],
  accepted: [],
  declined: [],
};

export const estimateAllows = (status: EstimateStatus, action: EstimateAction): boolean =>
  ACTIONS[status].includes(action);

/** The customer holds an older version than the one on file. */
export const changedSinceSent = ({ status, sentAt, updatedAt }: Estimate): boolean =>
  status === 'sent' && sentAt !== null && updatedAt > sentAt;
