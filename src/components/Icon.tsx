import type Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { ICON_STROKE_WIDTH } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';

/** The default export of any `lucide-react-native/icons/<name>`. */
export type IconGlyph = typeof Star;

interface IconProps {
  glyph: IconGlyph;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  glyph: Glyph,
  size = 20,
  color = 'text',
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      strokeWidth={ICON_STROKE_WIDTH}
      style={{ flexShrink: 0 }}
    />
  );
});
