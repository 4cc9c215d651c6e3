import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import appConfig from '../../../app.json';
import { BrandMark } from '../../components/BrandMark';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { Pill } from '../../components/Pill';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { IconTile } from '../common/IconTile';
import { getAboutSections } from './aboutSections';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const { services } = useStores();
  const sections = getAboutSections(services.stockSource !== null);
  return (
    <ScrollScreen
      header={<ScreenHeader title="About and disclaimer" onBack={() => navigation.goBack()} />}
    >
      <View style={styles.brand}>
        <BrandMark size={72} />
        <Text variant="display">Tenki</Text>
        <Text color="textMuted" align="center" style={styles.tagline}>
          See what the chart says
        </Text>
        <Pill label={`Version ${appConfig.expo.version}`} />
      </View>
      {sections.map(({ title, rows, footnote }) => (
        <ListSection key={title} title={title} footnote={footnote}>
          {rows.map((row) => (
            <ListRow
              key={row.title}
              accessible
              leading={<IconTile icon={row.icon} />}
              title={row.title}
              subtitle={row.text}
            />
          ))}
        </ListSection>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.sm },
  tagline: { marginBottom: spacing.sm },
});
