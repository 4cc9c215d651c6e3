import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { suggestBrokers } from '../../engine/portfolio/brokerSuggestions';
import { MAX_BROKER_LENGTH } from '../../engine/userData';
import { SOURCE_NAMES } from '../../format/labels';
import { useUserData } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { OptionalTextField } from './inputFields';
import type { PositionForm } from './usePositionForm';

/** Suggests the brokers of the user's positions, then the exchange of the chosen pair. */
export function BrokerField({ form }: { form: PositionForm }): ReactNode {
  const { instrument, broker } = form.values;
  const usedNames = useUserData((data) => data.positions.map((position) => position.broker));
  const exchangeNames =
    instrument?.kind === 'crypto' ? [SOURCE_NAMES[instrument.primarySource]] : [];
  const suggestions = suggestBrokers([...usedNames, ...exchangeNames], broker);

  return (
    <View>
      <OptionalTextField
        label="Broker"
        value={broker}
        error={form.errors.broker}
        characterLimit={MAX_BROKER_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(text) => form.updateValues({ broker: text })}
      />
      <View style={styles.suggestions}>
        {suggestions.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === broker.trim()}
            onPress={() => form.updateValues({ broker: name })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
