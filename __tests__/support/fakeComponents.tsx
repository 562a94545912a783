import { Buffer } from 'buffer';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import type {
  DateTimePickerProps,
  PdfViewProps,
  SignaturePadProps,
} from '@/services/device/types';

export const SIGNATURE_PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

/** A press draws `SIGNATURE_PNG`. */
export function FakeSignaturePad({
  accessibilityLabel,
  onChange,
}: SignaturePadProps) {
  return (
    <Pressable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onChange(SIGNATURE_PNG)}
    />
  );
}

export const CORRUPT_PDF_CONTENT = 'corrupt';

/** Fails for `CORRUPT_PDF_CONTENT`, and loads one page for any other. */
export function FakePdfView({
  base64,
  accessibilityLabel,
  onLoad,
  onError,
}: PdfViewProps) {
  useEffect(() => {
    if (Buffer.from(base64, 'base64').toString() !== CORRUPT_PDF_CONTENT) {
      onLoad(1);
    } else {
      onError(new Error('Invalid PDF structure'));
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A real viewer reports once for each document.
  }, [base64]);

  return <View accessibilityLabel={accessibilityLabel} />;
}

/** "Confirm date" confirms `getPickedDate()`, or else the initial value. */
export function createFakeDateTimePicker(getPickedDate: () => Date | null) {
  return function FakeDateTimePicker({
    value,
    onConfirm,
    onDismiss,
  }: DateTimePickerProps) {
    return (
      <View>
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Confirm date"
          onPress={() => onConfirm(getPickedDate() ?? value)}
        />
        <Pressable
          accessibilityRole="button"
          accessibilityLabel="Dismiss date"
          onPress={onDismiss}
        />
      </View>
    );
  };
}
