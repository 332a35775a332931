import { MAX_FONT_SCALES, type TextVariant } from '../src/ui/text';
import { TYPOGRAPHY } from '../src/ui/theme';

const LARGE_FONT_SCALE = 2;

/** A browser has no system font scale, so this overrides the rules that react-native-web generated for the type scale. */
export function setLargeText(isEnabled: boolean): void {
  const overrides = new CSSStyleSheet();
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const [variant, { fontSize }] of Object.entries(TYPOGRAPHY)) {
    const scaledSize = fontSize * (MAX_FONT_SCALES[variant as TextVariant] ?? LARGE_FONT_SCALE);
    for (const rule of rules) {
      if (rule instanceof CSSStyleRule && rule.style.fontSize === `${fontSize}px`) {
        overrides.insertRule(`${rule.selectorText} { font-size: ${scaledSize}px }`);
      }
    }
  }
  document.adoptedStyleSheets = isEnabled ? [overrides] : [];
}
