import { TITLE_ZONE, type Design } from '@festoon/scenes/catalog';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { fonts } from '@/constants/typography';
import { collapseWhitespace } from '@/lib/text';
import { fitFontSize } from '@/lib/textFit';

interface CardTextProps {
  design: Design;
  /** Points per canvas unit. */
  scale: number;
  eyebrow: string;
  title: string;
  line: string;
}

// Sizes are in canvas units.
const TITLE = { maxFontSize: 94, lineHeightRatio: 1.1 };
const CAPTION = { maxFontSize: 29, lineHeightRatio: 1.4, letterSpacing: 0.12 };
const GLYPH_OVERHANG_RATIO = 0.2;
const CAPTION_HEIGHT = 41;
const CAPTION_GAP = 8;
const CAPTION_BOUNDS = { width: TITLE_ZONE.width, height: CAPTION_HEIGHT };

/** The text is part of the picture and must stay inside the title zone, so it ignores the system font scale. */
export function CardText({ design, scale, eyebrow, title, line }: CardTextProps): ReactElement {
  const captionCount = [eyebrow, line].filter(Boolean).length;
  const titleBounds = {
    width: TITLE_ZONE.width,
    height: TITLE_ZONE.height - captionCount * (CAPTION_HEIGHT + CAPTION_GAP),
  };
  const titleText = collapseWhitespace(title);
  const titleSize = fitFontSize(titleText, { ...TITLE, bounds: titleBounds }) * scale;
  const titleStyle = {
    color: design.titleColor,
    fontSize: titleSize,
    lineHeight: titleSize * TITLE.lineHeightRatio,
    // Phones clip glyphs at the view's edge, and accents and tall scripts reach beyond a line this tight.
    paddingVertical: titleSize * GLYPH_OVERHANG_RATIO,
    marginVertical: -titleSize * GLYPH_OVERHANG_RATIO,
  };

  function renderCaption(caption: string): ReactElement | null {
    if (caption === '') return null;
    const text = collapseWhitespace(caption).toUpperCase();
    const fontSize = fitFontSize(text, { ...CAPTION, bounds: CAPTION_BOUNDS }) * scale;
    const style: TextStyle = {
      color: design.accentColor,
      fontSize,
      lineHeight: fontSize * CAPTION.lineHeightRatio,
      letterSpacing: fontSize * CAPTION.letterSpacing,
    };
    return (
      <Text allowFontScaling={false} style={[styles.caption, style]}>
        {text}
      </Text>
    );
  }

  const zoneStyle = {
    left: TITLE_ZONE.x * scale,
    top: TITLE_ZONE.y * scale,
    width: TITLE_ZONE.width * scale,
    height: TITLE_ZONE.height * scale,
    gap: CAPTION_GAP * scale,
  };
  return (
    <View testID="card-title-zone" style={[styles.zone, zoneStyle]}>
      {renderCaption(eyebrow)}
      <Text allowFontScaling={false} style={[styles.title, titleStyle]}>
        {titleText}
      </Text>
      {renderCaption(line)}
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { position: 'absolute', justifyContent: 'center' },
  title: { fontFamily: fonts.serifStrongItalic, textAlign: 'center', userSelect: 'none' },
  caption: { fontFamily: fonts.serifStrong, textAlign: 'center', userSelect: 'none' },
});
