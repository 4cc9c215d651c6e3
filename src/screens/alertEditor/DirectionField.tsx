import type { ReactNode } from 'react';

import { Field } from '../../components/form/Field';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import type { AlertDirection } from '../../engine/userData';

const DIRECTION_SEGMENTS: readonly Segment<AlertDirection>[] = [
  { value: 'above', label: 'Rises above' },
  { value: 'below', label: 'Falls below' },
];

interface DirectionFieldProps {
  direction: AlertDirection;
  onChange: (direction: AlertDirection) => void;
}

export function DirectionField({ direction, onChange }: DirectionFieldProps): ReactNode {
  return (
    <Field label="There is no live price, so choose the direction">
      <SegmentedControl segments={DIRECTION_SEGMENTS} value={direction} onChange={onChange} />
    </Field>
  );
}
