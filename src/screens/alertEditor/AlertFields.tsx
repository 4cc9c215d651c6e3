import type { ReactNode } from 'react';

import { TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useInstrument } from '../../state/hooks/useUserData';
import { InstrumentField } from '../common/InstrumentField';
import { DirectionField } from './DirectionField';
import { TargetPresets } from './TargetPresets';
import type { AlertForm } from './useAlertForm';

interface AlertFieldsProps {
  form: AlertForm;
  onSelectInstrument: (instrumentId: string) => void;
  onAddInstrument: () => void;
}

export function AlertFields({
  form,
  onSelectInstrument,
  onAddInstrument,
}: AlertFieldsProps): ReactNode {
  const { values, errors, direction, updateValues } = form;
  const { status, price, tickSize } = form.priceView;
  const instrument = useInstrument(values.instrumentId);
  const setTargetText = (targetText: string): void => updateValues({ targetText });

  return (
    <>
      <InstrumentField
        instrument={instrument}
        error={errors.instrument}
        onSelect={({ id }) => onSelectInstrument(id)}
        onAddNew={onAddInstrument}
      />
      <TextField
        label="Target price"
        inputMode="decimal"
        value={values.targetText}
        error={errors.target}
        trailing={
          <Text variant="caption" color="textMuted">
            {instrument?.quote}
          </Text>
        }
        onChangeText={setTargetText}
      />
      {price !== null && (
        <TargetPresets price={price} tickSize={tickSize} onSelect={setTargetText} />
      )}
      {instrument && status !== 'live' && (
        <DirectionField
          direction={direction}
          onChange={(chosenDirection) => updateValues({ chosenDirection })}
        />
      )}
    </>
  );
}
