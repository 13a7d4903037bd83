/** The guide's tasks: `next` in the bar, `problem` in Review, `action` on the button to it. */
export const pickupTasks = {
  arrival: {
    next: 'Next: record your arrival',
    problem: 'Arrival is not recorded',
    action: 'Go to Arrival',
  },
  endBreak: {
    next: 'You are on a break',
    detail: 'The job timer is paused. Scanning starts it again.',
    action: 'Back to work',
  },
  idFront: {
    next: 'Next: capture the front of the ID',
    problem: 'Front of the ID is missing',
    detail: 'Ask the customer for a driver’s license or another photo ID.',
    action: 'Capture ID',
  },
  idName: {
    next: 'Next: type the name on the ID',
    problem: 'Name on the ID is missing',
    detail: 'Type it as it is printed.',
    action: 'Type the name',
  },
  items: {
    next_one: 'Next: scan {{count}} item',
    next_other: 'Next: scan {{count}} items',
    problem_one: '{{count}} item is not scanned',
    problem_other: '{{count}} items are not scanned',
    action: 'Scan items',
  },
  photos: { next: 'Next: take photos and note any damage', action: 'Take photos' },
  paperwork: {
    next: 'Next: check the bill of lading',
    detail: 'It is filled in. Go through it with the customer.',
    action: 'Open paperwork',
  },
  hours: {
    next: 'Next: confirm the hours worked',
    problem: 'Hours are not confirmed',
    detail: 'They set the charges on the receipt.',
    action: 'Open the receipt',
  },
  customerSignature: {
    next: 'Next: the customer signs',
    problem: 'Customer signature is missing',
    action: 'Customer signs',
  },
  crewSignature: {
    next: 'Next: the crew lead signs',
    problem: 'Crew lead signature is missing',
    detail: 'The lead signs the same document, for the company.',
    action: 'Crew lead signs',
  },
  finish: { next: 'Next: review and finish' },

  officeChange: {
    problem: 'The office changed this job after you arrived',
    detail: 'Check the addresses, instructions and items.',
    action: 'See changes',
  },
  overEstimate: {
    next: 'Next: confirm the price before loading',
    problem: 'More goods than estimated: confirm the price before loading',
    detail: 'The goods come to {{volume}}. The estimate was for {{estimated}}.',
    action: 'Confirm price',
  },
  overCapacity: {
    problem: 'The load may not fit',
    detail: '{{volume}} is more than {{truck}} holds. Call dispatch.',
    action: 'See items',
  },
  renumbered: {
    problem_one: '{{count}} added item has a new number',
    problem_other: '{{count}} added items have new numbers',
    item: '{{name}} is now {{number}}',
    detail: '{{list}}. Correct the number written by hand.',
    action: 'See items',
  },
  missingItems: {
    problem_one: '{{count}} item was loaded and is missing',
    problem_other: '{{count}} items were loaded and are missing',
    action: 'See items',
  },
  damageWithoutPhoto: {
    next_one: 'Next: photograph {{count}} damaged item',
    next_other: 'Next: photograph {{count}} damaged items',
    problem_one: '{{count}} damaged item has no photo',
    problem_other: '{{count}} damaged items have no photo',
    action: 'Add photos',
  },
  highValueWithoutPhoto: {
    next_one: 'Next: photograph {{count}} high-value item',
    next_other: 'Next: photograph {{count}} high-value items',
    problem_one: '{{count}} high-value item has no photo',
    problem_other: '{{count}} high-value items have no photo',
    action: 'Add photos',
  },
  idNameDiffers: {
    problem: 'The name on the ID is not the customer’s',
    detail: 'The ID says {{idName}}. The job is for {{name}}.',
    action: 'Check the ID',
  },
  noPhoto: {
    problem_one: '{{count}} item has no photo',
    problem_other: '{{count}} items have no photo',
    action: 'Add photos',
  },
  idBack: {
    problem: 'Back of the ID is not captured',
    detail: 'The front and the name are enough to finish.',
    action: 'Capture back',
  },
} as const;
