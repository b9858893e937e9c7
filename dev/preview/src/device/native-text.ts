import { Dimensions } from 'react-native';
import './native-text.css';
import { getTextProps } from './text-props.ts';

/** react-native-web sets `dir` on each outermost `Text` and each `TextInput`. */
const TEXT_SELECTOR = 'body [dir]';
const TAIL_LENGTH = 8;

const measuringContext = new OffscreenCanvas(1, 1).getContext('2d');

function isOverflowing(element: HTMLElement): boolean {
  return element.scrollWidth > element.clientWidth;
}

function getTruncatedText(element: HTMLElement, context: OffscreenCanvasRenderingContext2D): string {
  const { fontSize, fontFamily, letterSpacing } = getComputedStyle(element);
  context.font = `${fontSize} ${fontFamily}`;
  context.letterSpacing = `${parseFloat(letterSpacing) || 0}px`;
  const head = Array.from(element.textContent);
  const tail = `…${head.splice(-TAIL_LENGTH).join('')}`;
  while (head.length > 0 && context.measureText(head.join('') + tail).width >= element.clientWidth) head.pop();
  return head.join('') + tail;
}

/** Scales the font and line height of the element and of its nested spans. */
function scaleText(element: HTMLElement, scale: number): void {
  const parts = [element, ...element.querySelectorAll('span')];
  for (const part of parts) for (const animation of part.getAnimations()) animation.cancel();
  const sizes = parts.map((part) => {
    const { fontSize, lineHeight } = getComputedStyle(part);
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`;
    return { fontSize: `${parseFloat(fontSize) * scale}px`, lineHeight: scaledLineHeight };
  });
  // A finished animation overrides the styles that React owns without changing them.
  parts.forEach((part, index) => part.animate(sizes[index] ?? null, { fill: 'forwards' }));
}

function layOutText(element: HTMLElement, fontScale: number): void {
  const { adjustsFontSizeToFit, allowFontScaling = true, ellipsizeMode, maxFontSizeMultiplier } = getTextProps(element);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  if (scale !== 1 || adjustsFontSizeToFit) scaleText(element, scale);
  if (adjustsFontSizeToFit && isOverflowing(element)) {
    scaleText(element, (scale * (element.clientWidth - 2)) / element.scrollWidth);
  }
  if (ellipsizeMode !== 'middle' || !measuringContext) return;
  if (isOverflowing(element)) element.dataset.truncatedText = getTruncatedText(element, measuringContext);
  else delete element.dataset.truncatedText;
}

/** Emulates the text features that react-native-web lacks: the system font scale, shrink to fit and middle truncation. */
export function emulateNativeText(fontScale: number): void {
  let animationFrameId = 0;
  function scheduleLayout(): void {
    cancelAnimationFrame(animationFrameId);
    animationFrameId = requestAnimationFrame(() => {
      for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) layOutText(element, fontScale);
    });
  }

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = fontScale;
    scheduleLayout();
  });
  document.fonts.addEventListener('loadingdone', scheduleLayout);
  new MutationObserver(scheduleLayout).observe(document.body, { childList: true, characterData: true, subtree: true });
}
