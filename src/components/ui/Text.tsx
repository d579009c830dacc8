import {Text as NativeText, type TextProps as NativeTextProps, type TextStyle} from 'react-native';
import {
  colors,
  detectScript,
  type FontWeight,
  getFontFamily,
  getLineHeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
  type Typeface,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  fontSize?: number;
  typeface?: Typeface;
  color?: string;
  align?: TextStyle['textAlign'];
  children: string;
}

// The capturing group puts each run at an odd index of the split result.
const SCRIPT_RUN_PATTERN = /(₹|[\u0900-\u097F]+(?:(?:\u200C|\u200D)[\u0900-\u097F]*)*)/;

/** Chooses the font from the text itself, because names keep their script in every interface language. */
export function Text({
  variant = 'body',
  weight = textVariants[variant].weight,
  fontSize = textVariants[variant].fontSize,
  typeface = 'interface',
  color = colors.text,
  align,
  style,
  children,
  ...props
}: TextProps): React.JSX.Element {
  const script = detectScript(children);
  const fontFamily = getFontFamily(script, weight, typeface);
  // Outfit has no ₹ and the Gujarati faces have no Devanagari; the Devanagari face has both.
  const fallbackFamily = getFontFamily('devanagari', weight, typeface);
  const runs = fontFamily === fallbackFamily ? [children] : children.split(SCRIPT_RUN_PATTERN);
  const lineHeight = getLineHeight(typeface === 'interface' ? script : 'devanagari', fontSize);

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{fontFamily, fontSize, lineHeight, color, textAlign: align}, style]}
      {...props}>
      {runs.map((run, index) =>
        index % 2 === 0 ? (
          run
        ) : (
          <NativeText key={index} style={{fontFamily: fallbackFamily}}>
            {run}
          </NativeText>
        ),
      )}
    </NativeText>
  );
}
