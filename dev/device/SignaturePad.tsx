import { useRef, type PointerEvent } from 'react';
import type { SignaturePadProps } from '@/services/device/types';

const PIXEL_RATIO = 2;
const INK_COLOR = '#17232b';
const INK_WIDTH_PX = 2.5;

type CanvasPointerEvent = PointerEvent<HTMLCanvasElement>;

/** Sizes the bitmap at the first stroke, when the layout is final. */
function createContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const { clientWidth, clientHeight } = canvas;
  canvas.width = clientWidth * PIXEL_RATIO;
  canvas.height = clientHeight * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('no 2D context for the signature pad');
  }
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.strokeStyle = INK_COLOR;
  context.lineWidth = INK_WIDTH_PX;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  return context;
}

export function SignaturePad({
  accessibilityLabel,
  onChange,
}: SignaturePadProps) {
  const contextRef = useRef<CanvasRenderingContext2D>(null);

  function extendStroke({
    currentTarget,
    pointerId,
    nativeEvent,
  }: CanvasPointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId)) {
      contextRef.current?.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      contextRef.current?.stroke();
    }
  }

  function startStroke(event: CanvasPointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    contextRef.current ??= createContext(event.currentTarget);
    contextRef.current.beginPath();
    // A tap draws a dot, as on the phone, so that no reported image is blank.
    contextRef.current.moveTo(
      event.nativeEvent.offsetX - 1,
      event.nativeEvent.offsetY,
    );
    extendStroke(event);
  }

  return (
    <div className="device-fill signature-pad">
      <canvas
        role="img"
        aria-label={accessibilityLabel}
        onPointerDown={startStroke}
        onPointerMove={extendStroke}
        onLostPointerCapture={event =>
          onChange(event.currentTarget.toDataURL('image/png'))
        }
      />
    </div>
  );
}
