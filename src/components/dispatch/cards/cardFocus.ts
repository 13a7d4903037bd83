import { Platform, type View } from 'react-native';

const cardsByTripKey = new Map<string, View>();

/** Returns the function that unregisters `card`. */
export function registerCard(tripKey: string, card: View): () => void {
  cardsByTripKey.set(tripKey, card);
  return () => {
    if (cardsByTripKey.get(tripKey) === card) cardsByTripKey.delete(tripKey);
  };
}

/** A card that moves to another column is a new view, which a closing sheet cannot refocus. */
export function focusCard(tripKey: string): void {
  if (Platform.OS === 'web') cardsByTripKey.get(tripKey)?.focus();
}
