export const estimates = {
  bookingPending: 'Booking pending',
  jobNumber: 'Job #{{number}}',
} as const;
