import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getInstrumentId, type InstrumentDraft } from '../../engine/instrument';
import { MAX_NOTE_LENGTH } from '../../engine/userData';
import { useInstrument } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { InstrumentField } from '../common/InstrumentField';
import { BrokerField } from './BrokerField';
import { CurrencyField } from './CurrencyField';
import { OptionalTextField, PriceField, QuantityField } from './inputFields';
import { PositionPreview } from './PositionPreview';
import { PurchaseSection } from './PurchaseSection';
import { useFormPrice } from './useFormPrice';
import type { PositionForm } from './usePositionForm';

function UnwatchedPairNote({ instrumentId }: { instrumentId: string }): ReactNode {
  const isWatched = useInstrument(instrumentId) !== null;
  const note = isWatched ? null : `Saving also adds ${instrumentId} to Markets.`;
  useAnnouncement(note);
  if (note === null) return null;
  return (
    <Text variant="caption" color="accent" style={styles.note}>
      {note}
    </Text>
  );
}

interface PositionFieldsProps {
  form: PositionForm;
  canAddPurchase: boolean;
  onAddInstrument: () => void;
}

export function PositionFields({
  form,
  canAddPurchase,
  onAddInstrument,
}: PositionFieldsProps): ReactNode {
  const { values, errors, updateValues } = form;
  const marketPrice = useFormPrice(values.instrument);
  const selectInstrument = (instrument: InstrumentDraft): void => updateValues({ instrument });

  return (
    <>
      <InstrumentField
        instrument={
          values.instrument && { ...values.instrument, id: getInstrumentId(values.instrument) }
        }
        error={errors.instrument}
        onSelect={selectInstrument}
        onAddNew={onAddInstrument}
      />
      <View style={styles.row}>
        <View style={styles.quantity}>
          <QuantityField
            label="Quantity"
            value={values.quantity}
            error={errors.quantity}
            unit={values.instrument?.base}
            onChangeText={(quantity) => updateValues({ quantity })}
          />
        </View>
        <View style={styles.currency}>
          <CurrencyField instrument={values.instrument} onSelect={selectInstrument} />
        </View>
      </View>
      {values.instrument && <UnwatchedPairNote instrumentId={getInstrumentId(values.instrument)} />}
      <PriceField
        label="Average purchase price"
        value={values.avgPrice}
        error={errors.avgPrice}
        marketPrice={marketPrice}
        onChangeText={(avgPrice) => updateValues({ avgPrice })}
      />
      {canAddPurchase && <PurchaseSection form={form} marketPrice={marketPrice} />}
      <BrokerField form={form} />
      <OptionalTextField
        label="Note"
        value={values.note}
        error={errors.note}
        characterLimit={MAX_NOTE_LENGTH}
        multiline
        onChangeText={(note) => updateValues({ note })}
      />
      <PositionPreview instrument={values.instrument} lot={form.lot} marketPrice={marketPrice} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  quantity: { flex: 3 },
  currency: { flex: 2 },
  note: { marginTop: -spacing.sm },
});
