import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { tokenizeClippedLine, type TokenKind } from '../../engine/json/display/tokenizeLine';
import type { SourceRange } from '../../engine/json/types';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { truncateMiddle } from '../formatters/truncateMiddle';
import { Text, type TextProps } from '../primitives/Text';

const TOKEN_COLORS: Record<TokenKind, ColorName> = {
  key: 'syntaxKey',
  string: 'syntaxString',
  number: 'syntaxNumber',
  literal: 'syntaxLiteral',
  punctuation: 'syntaxPunctuation',
  invalid: 'text',
};

const DEFAULT_MAX_LENGTH = 400;

/** A hexadecimal alpha value, appended to a color. */
const FAULT_TINT_ALPHA = '33';

type JsonTextProps = Omit<TextProps, 'children'> & {
  text: string;
  maxLength?: number;
  /** A part of `text` to mark as an error. `text` then has at most `maxLength`. */
  faultRange?: SourceRange;
};

/** A short JSON fragment in syntax colors. A whole document belongs in the editor. */
export function JsonText({
  text,
  maxLength = DEFAULT_MAX_LENGTH,
  faultRange,
  ...textProps
}: JsonTextProps): ReactElement {
  const { colors } = useTheme();
  const visibleText = truncateMiddle(text, maxLength);
  const tokens = tokenizeClippedLine(visibleText);

  function renderRange(rangeStart: number, rangeEnd: number): ReactNode[] {
    const spans: ReactNode[] = [];
    let offset = rangeStart;
    for (const token of tokens) {
      const startOffset = Math.max(token.startOffset, rangeStart);
      const endOffset = Math.min(token.endOffset, rangeEnd);
      if (startOffset < endOffset) {
        spans.push(
          visibleText.slice(offset, startOffset),
          <NativeText key={startOffset} style={{ color: colors[TOKEN_COLORS[token.kind]] }}>
            {visibleText.slice(startOffset, endOffset)}
          </NativeText>,
        );
        offset = endOffset;
      }
    }
    return [...spans, visibleText.slice(offset, rangeEnd)];
  }

  const faultStyle: TextStyle = {
    color: colors.text,
    backgroundColor: colors.regression + FAULT_TINT_ALPHA,
    textDecorationLine: 'underline',
    textDecorationColor: colors.regression,
  };
  return (
    <Text variant="code" {...textProps}>
      {renderRange(0, faultRange?.startOffset ?? visibleText.length)}
      {faultRange && (
        <>
          <NativeText style={faultStyle}>
            {visibleText.slice(faultRange.startOffset, faultRange.endOffset)}
          </NativeText>
          {renderRange(faultRange.endOffset, visibleText.length)}
        </>
      )}
    </Text>
  );
}
