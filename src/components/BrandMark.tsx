import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { createMarkSvg } from '../theme/mark';
import { useTheme } from '../theme/ThemeProvider';

export function BrandMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <SvgXml xml={createMarkSvg(colors.accent)} width={size} height={size} />
    </View>
  );
}
