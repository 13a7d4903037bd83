import { Text, View } from 'react-native';
import { arePropsEquivalent } from '../../src/components/primitives/arePropsEquivalent';

const createProps = () => ({
  style: [{ padding: 4 }, false],
  children: [<Text key="name">Sofa</Text>, 3],
});

test('re-created styles and elements are equivalent', () => {
  expect(arePropsEquivalent(createProps(), createProps())).toBe(true);
});

test.each([
  ['style value', { style: [{ padding: 8 }, false] }],
  ['nested text', { children: [<Text key="name">Bed</Text>, 3] }],
  ['element type', { children: [<View key="name">Sofa</View>, 3] }],
  ['element key', { children: [<Text key="other">Sofa</Text>, 3] }],
  ['child count', { children: [<Text key="name">Sofa</Text>] }],
  ['set of props', { disabled: true }],
])('a different %s is not equivalent', (_, changes) => {
  expect(arePropsEquivalent(createProps(), { ...createProps(), ...changes })).toBe(false);
});

test('objects other than styles are compared by identity', () => {
  expect(arePropsEquivalent({ job: { id: 1 } }, { job: { id: 1 } })).toBe(false);
});
