import type { ComponentProps, ReactNode } from 'react';

import { Text } from '../../Text';

/** Has a fixed size, from which the geometry calculates its bounds. The readout scales instead. */
export function AxisText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="numberMicro"
      color="textMuted"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}
