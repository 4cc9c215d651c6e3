import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/list/LinkRow';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { Text } from '../../components/Text';
import type { StackNavigation } from '../../navigation/routes';
import { IconTile } from '../common/IconTile';

export function AppSection(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <ListSection title="App">
      <ListRow accessible leading={<IconTile icon={Moon} />} title="Theme">
        <Text color="textMuted">Follows system</Text>
      </ListRow>
      <LinkRow
        leading={<IconTile icon={Archive} />}
        title="Back up and restore"
        onPress={() => navigation.navigate('Backup')}
      />
      <LinkRow
        leading={<IconTile icon={BookOpen} />}
        title="Glossary"
        onPress={() => navigation.navigate('Glossary')}
      />
      <LinkRow
        leading={<IconTile icon={Info} />}
        title="About and disclaimer"
        onPress={() => navigation.navigate('About')}
      />
    </ListSection>
  );
}
