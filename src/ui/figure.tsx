import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { BASELINE_OFFSET_EM, textVariants } from './tokens';
import type { Tone } from './use-colors';

interface FigureProps {
  value: string;
  /** The size at which the figure is drawn when it has room. */
  variant?: 'figure' | 'title' | 'heading';
  tone?: Tone;
  align?: 'center' | 'right';
}

// Upper bounds of Overpass ExtraBold's advance widths.
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.34;

/** A number that shrinks to the width of its parent, and never wraps or loses a digit. */
export function Figure({ value, variant = 'figure', ...textProps }: FigureProps) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const font = textVariants[variant];
  const fittingFontSize = (availableWidth || windowWidth) / estimateWidthEm(value);
  const fontSize = Math.floor(Math.min(font.fontSize * fontScale, fittingFontSize));

  return (
    <View style={styles.container} onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}>
      <Text
        {...textProps}
        variant={variant}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: font.lineHeight * fontScale, top: fontSize * BASELINE_OFFSET_EM }}
      >
        {value}
      </Text>
    </View>
  );
}

function estimateWidthEm(value: string): number {
  const separatorCount = value.match(/[.,\s]/g)?.length ?? 0;
  return separatorCount * SEPARATOR_WIDTH_EM + (value.length - separatorCount) * DIGIT_WIDTH_EM;
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
