import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { SelectField } from '../../components/form/SelectField';
import { ListSection } from '../../components/list/ListSection';
import { OptionRow } from '../../components/list/OptionRow';
import { AssetLogo } from '../../components/Logo';
import { useSheet } from '../../components/sheet/SheetProvider';
import { SymbolText } from '../../components/SymbolText';
import type { Instrument } from '../../engine/instrument';
import { useUserData } from '../../state/hooks/useUserData';

interface InstrumentFieldProps {
  instrument: Pick<Instrument, 'id' | 'kind' | 'base' | 'quote'> | null;
  error?: string | null;
  onSelect: (instrument: Instrument) => void;
  onAddNew: () => void;
}

function InstrumentPicker({
  instrument: selected,
  onSelect,
  onAddNew,
}: InstrumentFieldProps): ReactNode {
  const instruments = useUserData((data) => data.instruments);
  const { closeSheet } = useSheet();
  return (
    <>
      <Button
        label="Add a new instrument"
        icon={Plus}
        variant="secondary"
        onPress={() => {
          closeSheet();
          onAddNew();
        }}
      />
      {instruments.length > 0 && (
        <ListSection title="Your list">
          {instruments.map((instrument) => (
            <OptionRow
              key={instrument.id}
              title={<SymbolText instrument={instrument} />}
              accessibilityLabel={instrument.displaySymbol}
              leading={<AssetLogo asset={instrument} size={28} />}
              isChecked={instrument.id === selected?.id}
              onPress={() => {
                closeSheet();
                onSelect(instrument);
              }}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}

/** A form field that selects a watched instrument, or leads to adding one. */
export function InstrumentField(props: InstrumentFieldProps): ReactNode {
  const { instrument, error } = props;
  const { openSheet } = useSheet();
  return (
    <SelectField
      label="Instrument"
      valueText={instrument?.id ?? null}
      error={error}
      onPress={() => openSheet({ title: 'Instrument', content: <InstrumentPicker {...props} /> })}
    >
      {instrument && (
        <>
          <AssetLogo asset={instrument} size={26} />
          <SymbolText instrument={instrument} />
        </>
      )}
    </SelectField>
  );
}
