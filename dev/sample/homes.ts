type Goods = Record<string, [name: string, qty: number, cuFtEach: number][]>;

const home = (hours: number, crewSize: number, hourlyRate: number, ...goods: Goods[]) => ({
  hours,
  crewSize,
  hourlyRate,
  lines: goods
    .flatMap((rooms) => Object.entries(rooms))
    .flatMap(([room, lines]) =>
      lines.map(([name, qty, cuFtEach]) => ({ room, name, qty, cuFtEach })),
    ),
});

// Names and volumes match the starter cube sheet, so that the editor's tiles show their counts.
const BASICS: Goods = {
  'Living room': [
    ['Sofa, 3-seat', 1, 50],
    ['Coffee table', 1, 8],
    ['TV, 55 in', 1, 9],
    ['Bookcase', 1, 20],
  ],
  Bedroom: [
    ['Bed, queen', 1, 65],
    ['Dresser, 3-drawer', 1, 20],
    ['Wardrobe box', 2, 16],
  ],
  Kitchen: [
    ['Kitchen chair', 2, 5],
    ['Medium box', 2, 3],
  ],
};
const DINING: Goods = {
  Dining: [
    ['Dining table', 1, 30],
    ['Dining chair', 4, 5],
    ['Sideboard', 1, 30],
    ['Large box', 6, 4.5],
  ],
};
const SECOND_BEDROOM: Goods = {
  'Bedroom 2': [
    ['Bed, full', 1, 60],
    ['Nightstand', 2, 5],
    ['Writing desk', 1, 22],
    ['Medium box', 10, 3],
  ],
};
const HOUSE: Goods = {
  'Bedroom 3': [
    ['Bunk beds', 1, 70],
    ['Tall chest', 2, 25],
    ['Small box', 8, 1.5],
  ],
  Garage: [
    ['Bicycle', 3, 8],
    ['Treadmill', 1, 35],
    ['Tool chest', 1, 10],
    ['Plastic tote', 8, 4],
  ],
  Laundry: [
    ['Washer', 1, 25],
    ['Dryer', 1, 25],
  ],
};

export const HOMES = {
  studio: home(3, 2, 150, BASICS),
  oneBedroom: home(4, 2, 150, BASICS, DINING),
  twoBedrooms: home(5, 2, 150, BASICS, DINING, SECOND_BEDROOM),
  house: home(7, 3, 205, BASICS, DINING, SECOND_BEDROOM, HOUSE),
};

const CITY = [
  'N Sawyer Ave, Chicago, IL 60647',
  'W Roscoe St, Chicago, IL 60618',
  'S Kimbark Ave, Chicago, IL 60615',
  'N Paulina St, Chicago, IL 60640',
  'W 18th Pl, Chicago, IL 60608',
  'N Hoyne Ave, Chicago, IL 60622',
  'S Prairie Ave, Chicago, IL 60616',
];
const SUBURBS = [
  'Hinman Ave, Evanston, IL 60202',
  'S Elmwood Ave, Oak Park, IL 60304',
  'Keeler Ave, Skokie, IL 60076',
  'N Ellsworth St, Naperville, IL 60563',
  'Wenonah Ave, Berwyn, IL 60402',
];
const ACCESS = [
  'Second floor, no elevator. Park in the alley.',
  '',
  'Freight elevator is reserved. Ask at the front desk.',
  'Six steps to the porch. The driveway fits a truck.',
];

/** The same addresses for the same number, on every start. */
export const routeOf = (n: number, interstate: boolean) => ({
  originAddress: `${1100 + ((n * 379) % 3800)} ${CITY[n % CITY.length]}`,
  destAddress: `${200 + ((n * 211) % 1500)} ${interstate ? 'Jenifer St, Madison, WI 53703' : SUBURBS[n % SUBURBS.length]}`,
  originAccess: ACCESS[n % ACCESS.length],
  destAccess: ACCESS[(n + 3) % ACCESS.length],
});
