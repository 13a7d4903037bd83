export const customerFields = (name = 'Elena Vasquez') => ({
  name,
  phone: '(773) 555-0126',
  email: null,
  notes: '',
});

export const estimateFields = (customerId, moveDate) => ({
  customerId,
  originAddress: '2538 N Sawyer Ave, Chicago, IL 60647',
  destAddress: '1127 Hinman Ave, Evanston, IL 60202',
  originAccess: '',
  destAccess: '',
  moveDate,
  moveType: 'local',
  lines: [{ id: 'beds', name: 'Bed', room: 'Bedroom', qty: 2, cuFtEach: 60 }],
  hourlyRate: 150,
  hours: 4,
  crewSize: 2,
  flatFees: 50,
  discountPct: 10,
  lbsPerCuFt: 7,
  binding: false,
});
