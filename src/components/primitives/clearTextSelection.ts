import type { View } from 'react-native';

/** Only a browser keeps a selection outside the focused field. */
export const clearTextSelection: ((container: View | null) => void) | undefined = undefined;
