import { Icon, type IconGlyph } from '../../components/Icon';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { useSheet } from '../../components/sheet/SheetProvider';
import { Text } from '../../components/Text';
import type { LabelledAction } from '../../components/TextButton';
import type { ColorName } from '../../theme/colors';

interface MenuItem extends LabelledAction {
  icon: IconGlyph;
  color?: ColorName;
}

/** Returns a function that opens a sheet of actions, which closes when one is pressed. */
export function useMenuSheet(): (title: string, items: readonly MenuItem[]) => void {
  const { openSheet, closeSheet } = useSheet();

  return (title, items) => {
    const rows = items.map(({ label, icon, color, onPress }) => (
      <ListRow
        key={label}
        leading={<Icon glyph={icon} color={color} />}
        title={
          <Text variant="bodyStrong" color={color}>
            {label}
          </Text>
        }
        onPress={() => {
          closeSheet();
          onPress();
        }}
      />
    ));
    openSheet({ title, content: <ListSection>{rows}</ListSection> });
  };
}
