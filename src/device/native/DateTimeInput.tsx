import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { fromLocalDate, toLocalNoon } from '../../../domain/calendar';
import type { DateTimeInputProps } from '../Device';

const MODES = {
  date: {
    display: 'inline',
    read: (date: string) => (date ? toLocalNoon(date) : new Date()),
    write: fromLocalDate,
  },
  time: {
    display: 'spinner',
    // On a day when no clock changed, so that every time exists.
    read: (time: string) => parseISO(`2024-01-10T${time || '08:00'}`),
    write: (picked: Date) => lightFormat(picked, 'HH:mm'),
  },
} as const;

export function DateTimeInput(field: DateTimeInputProps) {
  const { mode, colors } = field;
  const { display, read, write } = MODES[mode];
  const [shown, setShown] = useState<Date | null>(null);

  function close(picked?: Date) {
    setShown(null);
    if (picked) field.onChange(write(picked));
    field.onBlur?.();
  }

  function open() {
    Keyboard.dismiss();
    field.onFocus?.();
    const value = read(field.value);
    if (Platform.OS === 'ios') return setShown(value);
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_, picked) => close(picked),
      onDismiss: () => close(),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={field.label}
        aria-valuetext={field.text}
        disabled={field.disabled}
        onPress={open}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Text style={[styles.text, { color: colors.text }]}>{field.text}</Text>
      </Pressable>
      {shown && (
        <Modal
          transparent
          animationType="fade"
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => close()}
        >
          <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
            <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={() => close()} />
            <View style={[styles.sheet, { backgroundColor: colors.sheet }]}>
              <Pressable
                role="button"
                onPress={() => close(shown)}
                style={({ pressed }) => [styles.done, pressed && styles.pressed]}
              >
                <Text style={[styles.doneText, { color: colors.accent }]}>{field.doneLabel}</Text>
              </Pressable>
              <DateTimePicker
                mode={mode}
                display={display}
                value={shown}
                locale={field.locale}
                themeVariant={colors.scheme}
                accentColor={colors.accent}
                onValueChange={(_, picked) => setShown(picked)}
              />
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', minHeight: 44 },
  pressed: { opacity: 0.6 },
  text: { fontSize: 16 },
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  sheet: { maxHeight: '100%', borderRadius: 20, paddingHorizontal: 8 },
  done: { alignSelf: 'flex-end', justifyContent: 'center', minHeight: 48, paddingHorizontal: 12 },
  doneText: { fontSize: 17, fontWeight: '600' },
});
