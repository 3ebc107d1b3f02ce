import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { tokenizeClippedLine, type TokenKind } from '../../engine/json/display/tokenizeLine';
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

type JsonTextProps = Omit<TextProps, 'children'> & { text: string; maxLength?: number };

/** A short JSON fragment in syntax colors. A whole document belongs in the editor. */
export function JsonText({
  text,
  maxLength = DEFAULT_MAX_LENGTH,
  ...textProps
}: JsonTextProps): ReactElement {
  const { colors } = useTheme();
  const visibleText = truncateMiddle(text, maxLength);
  const spans: ReactNode[] = [];
  let offset = 0;
  for (const { kind, startOffset, endOffset } of tokenizeClippedLine(visibleText)) {
    spans.push(
      visibleText.slice(offset, startOffset),
      <NativeText key={startOffset} style={{ color: colors[TOKEN_COLORS[kind]] }}>
        {visibleText.slice(startOffset, endOffset)}
      </NativeText>,
    );
    offset = endOffset;
  }
  return (
    <Text variant="code" {...textProps}>
      {spans}
      {visibleText.slice(offset)}
    </Text>
  );
}
