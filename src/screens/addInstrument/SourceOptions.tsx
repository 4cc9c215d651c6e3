import type { ReactNode } from 'react';

import { ListSection } from '../../components/list/ListSection';
import { OptionRow } from '../../components/list/OptionRow';
import { ExchangeLogo } from '../../components/Logo';
import { Pill } from '../../components/Pill';
import type { ExchangeId, SourceId } from '../../engine/instrument';
import { SOURCE_NAMES } from '../../format/labels';
import { useSetting } from '../../state/hooks/useUserData';

interface SourceOptionsProps {
  exchangeIds: readonly ExchangeId[];
  selectedSource: SourceId;
  onSelect: (exchangeId: ExchangeId) => void;
}

export function SourceOptions({
  exchangeIds,
  selectedSource,
  onSelect,
}: SourceOptionsProps): ReactNode {
  const defaultSource = useSetting('defaultSource');
  const hasFallback = useSetting('fallbackEnabled') && exchangeIds.length > 1;
  const fallbackNote = `If ${SOURCE_NAMES[selectedSource]} doesn’t answer, Tenki uses the next exchange that lists this pair.`;
  return (
    <ListSection title="Data source" footnote={hasFallback ? fallbackNote : undefined}>
      {exchangeIds.map((exchangeId) => (
        <OptionRow
          key={exchangeId}
          title={SOURCE_NAMES[exchangeId]}
          accessibilityLabel={SOURCE_NAMES[exchangeId]}
          leading={<ExchangeLogo exchangeId={exchangeId} />}
          isChecked={exchangeId === selectedSource}
          onPress={() => onSelect(exchangeId)}
        >
          {exchangeId === defaultSource && <Pill label="Default" />}
        </OptionRow>
      ))}
    </ListSection>
  );
}
