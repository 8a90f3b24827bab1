import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, Text, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, FONT_FAMILIES, RADIUS, SIZES, SPACING, TEXT_VARIANTS } from '../constants/theme';
import type { DateTimePickerProps } from '../types/adapters';
import { formatPickerValue, getPickerLimits, parsePickerValue } from './pickerDates';

/** The iOS picker is an inline view, so it is presented in a sheet with its own buttons. */
export function DateTimePickerSheet(props: DateTimePickerProps) {
  const { mode, value, title, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const { i18n } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = COLORS[scheme];
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const [selectedDate, setSelectedDate] = useState(() => parsePickerValue(mode, value));

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }]}
        >
          <Text
            role="heading"
            maxFontSizeMultiplier={TEXT_VARIANTS.cardTitle.maxScale}
            style={[styles.title, { color: colors.text }]}
          >
            {title}
          </Text>
          <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            {...getPickerLimits(props)}
            // The Turkish region gives a 24-hour clock and weeks that start on Monday.
            locale={`${i18n.language}-TR`}
            themeVariant={scheme}
            accentColor={colors.primary}
            style={styles.picker}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <View style={styles.buttons}>
            <SheetButton
              label={cancelLabel}
              color={colors.text}
              backgroundColor={colors.surfaceMuted}
              onPress={onCancel}
            />
            <SheetButton
              label={confirmLabel}
              color={colors.onPrimary}
              backgroundColor={colors.primary}
              onPress={() => onConfirm(formatPickerValue(mode, selectedDate))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

interface SheetButtonProps {
  label: string;
  color: string;
  backgroundColor: string;
  onPress: () => void;
}

function SheetButton({ label, color, backgroundColor, onPress }: SheetButtonProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_VARIANTS.cardTitle.fontSize },
  picker: { alignSelf: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: {
    flex: 1,
    minHeight: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  pressed: { opacity: 0.7 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: TEXT_VARIANTS.body.fontSize },
});
