import type { ListRowContent } from '../list/ListRow';
import { ListSection } from '../list/ListSection';
import { OptionRow } from '../list/OptionRow';
import { useSheet } from './SheetProvider';

interface OptionSheetRequest<Value> {
  title: string;
  options: readonly (ListRowContent & { value: Value })[];
  selectedValue: Value | null;
  footnote?: string;
  onSelect: (value: Value) => void;
}

/** Returns a function that opens a single-choice sheet, which closes on selection. */
export function useOptionSheet(): <Value extends string>(
  request: OptionSheetRequest<Value>,
) => void {
  const { openSheet, closeSheet } = useSheet();

  return ({ title, options, selectedValue, footnote, onSelect }) => {
    const rows = options.map(({ value, ...content }) => (
      <OptionRow
        key={value}
        {...content}
        isChecked={value === selectedValue}
        onPress={() => {
          closeSheet();
          onSelect(value);
        }}
      />
    ));
    openSheet({ title, content: <ListSection footnote={footnote}>{rows}</ListSection> });
  };
}
