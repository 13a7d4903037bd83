export const jobs = {
  card: {
    noWindow: 'No arrival window yet',
    items_one: '{{count}} item',
    items_other: '{{count}} items',
    noTruck: 'No truck',
    noCrew: 'No crew',
    you: 'You',
    someone: 'Someone',
    needsReview: 'Needs review',
    conflict: 'Conflict',
  },
} as const;
