import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { typography, useColors, type TextVariant } from '../theme';
import { resolveColor, type ColorName } from './resolveColor';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      style={[
        typography[variant],
        { color: resolveColor(colors, color) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
