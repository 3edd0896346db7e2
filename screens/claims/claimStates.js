/** The label and tone of each claim state, in the order of the filters. */
export const CLAIM_STATES = {
  submitted: { label: 'Submitted', tone: 'info' },
  approved: { label: 'Approved', tone: 'primary' },
  reimbursed: { label: 'Reimbursed', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};
