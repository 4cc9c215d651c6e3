import { memo, type ComponentProps, type ReactNode } from 'react';

import { Text } from '../../Text';
import { LABEL_HEIGHT } from '../geometry/chartLayout';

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

interface TickLabelProps {
  label: string;
  left: number;
  /** The y of the middle of the label. */
  y: number;
}

export const TickLabel = memo(function TickLabel({ label, left, y }: TickLabelProps): ReactNode {
  return (
    <AxisText style={{ position: 'absolute', left, top: y - LABEL_HEIGHT / 2 }}>{label}</AxisText>
  );
});
