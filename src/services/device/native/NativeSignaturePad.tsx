import { useRef, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../types';

/** The signature is printed on the act, so its colours ignore the theme. */
const INK_COLOR = '#17232b';
const CANVAS_COLOR = '#ffffff';

/** Hides the library's own buttons and frame. */
const PAGE_CSS = `
  .m-signature-pad--footer { display: none; }
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    bottom: 0; border: 0; border-radius: 0; box-shadow: none;
  }
`;

export function NativeSignaturePad({
  accessibilityLabel,
  onChange,
}: SignaturePadProps): JSX.Element {
  const canvasRef = useRef<SignatureViewRef>(null);
  // The library redraws this image when iOS terminates the web content process.
  const [signaturePng, setSignaturePng] = useState<string>();

  function handleSignature(dataUri: string): void {
    setSignaturePng(dataUri);
    onChange(dataUri);
  }

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={styles.container}
    >
      <SignatureCanvas
        ref={canvasRef}
        dataURL={signaturePng}
        imageType="image/png"
        penColor={INK_COLOR}
        backgroundColor={CANVAS_COLOR}
        minWidth={1}
        maxWidth={3}
        webStyle={PAGE_CSS}
        nestedScrollEnabled
        onEnd={() => canvasRef.current?.readSignature()}
        onOK={handleSignature}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: CANVAS_COLOR },
});
