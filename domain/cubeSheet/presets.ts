import type { EstimateLine } from '../estimates/estimate';
import type { CubeRoom } from './cubeSheet';
import { itemsForEveryRoom } from './lookUp';
import type { StarterItem, StarterRoom } from './starter';

/** No bedroom is a studio. */
export const PRESET_BEDROOMS = [0, 1, 2, 3, 4] as const;

const furnish = <Room extends StarterRoom>(
  roomId: Room,
  quantities: Partial<Record<StarterItem<Room> | StarterItem<'Boxes'>, number>>,
  nth = 1,
) => ({ roomId, nth, quantities: new Map<string, number | undefined>(Object.entries(quantities)) });

function typicalHome(bedrooms: number) {
  /** One, in a home with at least this many bedrooms. */
  const from = (size: number) => Number(bedrooms >= size);
  const otherBedrooms = Array.from({ length: Math.max(0, bedrooms - 1) }, (_, index) =>
    furnish(
      'Bedroom',
      {
        [index === 0 ? 'Bed, full' : 'Bed, twin']: 1,
        Nightstand: 1,
        'Tall chest': 1,
        'Medium box': 4,
        'Wardrobe box': 1,
      },
      index + 2,
    ),
  );
  return [
    furnish('Living room', {
      'Sofa, 3-seat': from(1),
      Loveseat: 1 - from(1) + from(3),
      Armchair: from(1) + from(4),
      'Coffee table': 1,
      'Side table': from(1) + from(2),
      Bookcase: 1 + from(3),
      'TV stand': 1,
      'TV, 65 in': 1,
      'Floor lamp': 1,
      'Medium box': 4 + 2 * bedrooms,
    }),
    furnish('Bedroom', {
      'Bed, queen': 1 - from(3),
      'Bed, king': from(3),
      Nightstand: 1 + from(1),
      'Dresser, 6-drawer': 1,
      'Medium box': 4,
      'Large box': 2,
      'Wardrobe box': 1 + from(1) + from(3),
    }),
    ...otherBedrooms,
    furnish('Kitchen', {
      'Kitchen table': 1 - from(2),
      'Kitchen chair': 2 * (1 - from(2)),
      'Bar stool': 2 * from(2),
      Microwave: 1,
      'Medium box': 3 + 2 * bedrooms,
      'Dish pack': 1 + bedrooms,
    }),
    bedrooms >= 2 &&
      furnish('Dining', { 'Dining table': 1, 'Dining chair': 4 + 2 * from(3), Sideboard: 1 }),
    bedrooms >= 2 &&
      furnish('Office', { Desk: 1, 'Office chair': 1, Monitor: 1, 'Small box': 3 * bedrooms }),
    bedrooms >= 3 && furnish('Laundry', { Washer: 1, Dryer: 1, Vacuum: 1, 'Large box': 2 }),
    bedrooms >= 4 &&
      furnish('Basement', { Treadmill: 1, 'Storage shelving': 3, 'Plastic tote': 12 }),
    bedrooms >= 3 &&
      furnish('Garage', {
        Bicycle: bedrooms - 1,
        'Tool chest': 1,
        Stepladder: 1,
        'Push mower': 1,
        'Plastic tote': 2 * bedrooms,
      }),
    bedrooms >= 4 && furnish('Patio', { 'Gas grill': 1, 'Patio table': 1, 'Patio chair': 4 }),
  ].filter((room) => room !== false);
}

/** A typical home in the company's own names and volumes, less whatever it took off its sheet. */
export function presetLines(
  rooms: readonly CubeRoom[],
  bedrooms: number,
  newId: () => string,
): EstimateLine[] {
  return typicalHome(bedrooms).flatMap(({ roomId, nth, quantities }) => {
    const listed = rooms.find(({ id, everyRoom }) => id === roomId && !everyRoom);
    if (!listed) return [];
    const room = nth === 1 ? listed.name : `${listed.name} ${nth}`;
    return [...listed.items, ...itemsForEveryRoom(rooms)].flatMap(({ id, name, cuFt }) => {
      const qty = quantities.get(id);
      return qty ? { id: newId(), name, room, qty, cuFtEach: cuFt } : [];
    });
  });
}
