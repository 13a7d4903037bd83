export const search = {
  title: 'Search',
  field: 'Name, phone, job number or label code',
  groups: { customer: 'Customers', job: 'Jobs', estimate: 'Estimates' },
  more: { customer: 'More customers', job: 'More jobs', estimate: 'More estimates' },
  start: {
    title: 'Who is calling?',
    message:
      'Type part of a name or a phone number, a job number such as 1042, or the code on a label.',
  },
  none: {
    title: 'Nothing matches',
    message: 'Try fewer letters, or the last four digits of the phone.',
  },
  keys: '↑ ↓ to move · Enter to open · Esc to close',
} as const;
