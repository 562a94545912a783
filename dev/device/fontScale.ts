// react-native-web ignores the font scale and the props that depend on it. As
// on a phone, font size and line height grow here and containers do not.
import { Dimensions, type TextProps } from 'react-native';

/** What react-native-web renders for `Text`, `TextInput` and `Picker`. */
const TEXT_SELECTOR = '[dir="auto"], input, textarea, select';
const MIN_FONT_SIZE_PX = 4;

type ScalingProps = Pick<
  TextProps,
  'allowFontScaling' | 'maxFontSizeMultiplier' | 'adjustsFontSizeToFit'
>;

interface Fiber {
  type: unknown;
  memoizedProps: ScalingProps | null;
  return: Fiber | null;
}

let fontScale = 1;

/** These props never reach the DOM, so they are read from the owning component. */
function getScalingProps(element: Element): ScalingProps {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let props: ScalingProps = {};
  for (
    let fiber = hostFiber?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    props = { ...fiber.memoizedProps, ...props };
  }
  return props;
}

/** The rule for `data-font-scaled` in device.css reads these properties. */
function setTextSize(
  element: HTMLElement,
  fontSize: number,
  lineHeight: number,
): void {
  element.dataset.fontScaled = '';
  element.style.setProperty('--font-size', `${fontSize}px`);
  element.style.setProperty(
    '--line-height',
    Number.isNaN(lineHeight) ? 'normal' : `${lineHeight}px`,
  );
}

/** Resizes the text that is mounted now. Call it again after a render. */
export function scaleMountedText(): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach(element => delete element.dataset.fontScaled);

  const texts = elements.map(element => {
    const props = getScalingProps(element);
    const style = getComputedStyle(element);
    const multiplier =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    return {
      element,
      shouldFit: props.adjustsFontSizeToFit,
      fontSize: parseFloat(style.fontSize) * multiplier,
      lineHeight: parseFloat(style.lineHeight) * multiplier,
    };
  });
  texts.forEach(text =>
    setTextSize(text.element, text.fontSize, text.lineHeight),
  );

  for (const text of texts.filter(({ shouldFit }) => shouldFit)) {
    while (
      text.element.scrollWidth > text.element.clientWidth &&
      text.fontSize > MIN_FONT_SIZE_PX
    ) {
      text.fontSize -= 1;
      setTextSize(text.element, text.fontSize, text.lineHeight);
    }
  }
}

/** Must run before the first render, so that its listener precedes the app's. */
export function addFontScaleToDimensions(): void {
  Dimensions.addEventListener('change', dimensions => {
    dimensions.window.fontScale = fontScale;
  });
}

/** Changes what `useWindowDimensions` returns. `scaleMountedText` resizes the text. */
export function setFontScale(scale: number): void {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
