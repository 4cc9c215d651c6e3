import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Field, FieldBox } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { useSheet } from '../../components/sheet/SheetProvider';
import { Text } from '../../components/Text';
import type { InstrumentDraft } from '../../engine/instrument';
import { MISSING_VALUE } from '../../format/numbers';
import { CurrencyPicker } from './CurrencyPicker';

const LABEL = 'Currency';

interface CurrencyFieldProps {
  instrument: InstrumentDraft | null;
  /** Receives the pair of the same coin in the chosen currency. */
  onSelect: (pair: InstrumentDraft) => void;
}

/** Read-only until a pair is chosen: a stock has one currency. */
export function CurrencyField({ instrument, onSelect }: CurrencyFieldProps): ReactNode {
  const { openSheet } = useSheet();

  if (instrument?.kind !== 'crypto') {
    return (
      <View accessible aria-label={`${LABEL}: ${instrument?.quote ?? 'set by the instrument'}`}>
        <Field label={LABEL}>
          <FieldBox isInvalid={false}>
            <Text color="textMuted">{instrument?.quote ?? MISSING_VALUE}</Text>
          </FieldBox>
        </Field>
      </View>
    );
  }
  const content = <CurrencyPicker selectedPair={instrument} onSelect={onSelect} />;
  return (
    <SelectField
      label={LABEL}
      valueText={instrument.quote}
      onPress={() => openSheet({ title: LABEL, content })}
    />
  );
}
