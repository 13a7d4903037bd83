import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { KeyboardScannerProps } from '../Device';

const REFOCUS_MS = 500;

/** A phone sends keys only to a field, so an unseen one takes the focus when no other has it. */
export function KeyboardScanner({ onCode }: KeyboardScannerProps) {
  const input = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={input}
      aria-hidden
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => {
        input.current?.clear();
        const code = nativeEvent.text.trim();
        if (code) onCode(code);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
