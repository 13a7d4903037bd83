import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cubeSheetSchema } from '../../domain/cubeSheet/cubeSheet';
import { itemsOfferedIn, searchCubeSheet } from '../../domain/cubeSheet/lookUp';
import { PRESET_BEDROOMS, presetLines } from '../../domain/cubeSheet/presets';
import { STARTER_ROOMS } from '../../domain/cubeSheet/starter';
import { estimateFieldsSchema } from '../../domain/estimates/estimate';
import { volumeOf } from '../../domain/estimates/price';

const names = (items) => items.map((item) => item.name);

test('the starter sheet can be saved as it is', () => {
  expect(cubeSheetSchema.parse({ version: 1, rooms: STARTER_ROOMS }).rooms).toEqual(STARTER_ROOMS);
});

test('each preset is a valid inventory with a bed in each bedroom, and larger than the last', () => {
  let last = 0;
  for (const bedrooms of PRESET_BEDROOMS) {
    const lines = estimateFieldsSchema.shape.lines.parse(
      presetLines(STARTER_ROOMS, bedrooms, randomUUID),
    );
    const withBeds = lines.filter(({ name }) => name.startsWith('Bed,')).map(({ room }) => room);
    expect(new Set(withBeds).size).toBe(Math.max(1, bedrooms));
    expect(volumeOf(lines)).toBeGreaterThan(last);
    last = volumeOf(lines);
  }
});

test("a preset takes the company's own names and volumes, and skips what it removed", () => {
  const items = [{ id: 'Bed, queen', name: 'Cama queen', cuFt: 70 }];
  const sheet = [{ id: 'Bedroom', name: 'Recámara', everyRoom: false, items }];
  expect(presetLines(sheet, 2, () => 'id')).toEqual([
    { id: 'id', name: 'Cama queen', room: 'Recámara', qty: 1, cuFtEach: 70 },
  ]);
});

test.each([
  ['queen bed', 'Bed, queen'],
  ['WASHER', 'Washer'],
  ['tv 55', 'TV, 55 in'],
  ['box', 'Medium box'],
  ["baker's", 'Baker’s rack'],
  ['couch', 'Sofa, 3-seat'],
  ['couches', 'Sofa, 3-seat'],
  ['fridge', 'Refrigerator'],
  ['mini fridge', 'Mini fridge'],
  ['bike', 'Bicycle'],
  ['washing machine', 'Washer'],
  ['end tables', 'Side table'],
  ['large boxes', 'Large box'],
  ['king matress', 'Mattress only, king'],
  ['colchón queen', 'Mattress only, queen'],
])('a search for %j finds %j first', (typed, name) => {
  expect(searchCubeSheet(STARTER_ROOMS, typed)[0].name).toBe(name);
});

test.each(['cable', 'totem pole'])('a search for the unlisted item %j finds nothing', (query) => {
  expect(searchCubeSheet(STARTER_ROOMS, query)).toEqual([]);
});

test('a room is offered the items of its kind, and boxes anywhere', () => {
  expect(names(itemsOfferedIn(STARTER_ROOMS, 'Guest bedroom').common)).toEqual(
    expect.arrayContaining(['Bed, queen', 'Medium box']),
  );
  expect(names(itemsOfferedIn(STARTER_ROOMS, 'Attic').common)).toContain('Medium box');
});
