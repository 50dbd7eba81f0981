import { useWindowDimensions } from 'react-native';
import { maxFontScales, typography } from './tokens';

// An estimate, because measuring the text would take a second render.
const CHARACTER_WIDTH_EM = 0.5;

/**
 * The first of `variants` in which `text` fits `lineCount` lines of `width`
 * without a line break inside a word, or else the last of them.
 */
export function useFittedVariant(text, variants, { width, lineCount }) {
  const { fontScale } = useWindowDimensions();
  const minLineLength = Math.max(
    text.length / lineCount,
    ...text.split(/[\s-]/).map(word => word.length),
  );
  const fittedVariant = variants.find(variant => {
    const { fontSize, letterSpacing } = typography[variant];
    const scale = Math.min(fontScale, maxFontScales[variant] ?? fontScale);
    const characterWidth =
      fontSize * scale * CHARACTER_WIDTH_EM + letterSpacing;
    return minLineLength * characterWidth <= width;
  });
  return fittedVariant ?? variants.at(-1);
}
