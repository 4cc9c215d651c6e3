import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../components/Text';
import type { StackScreenProps } from '../../navigation/routes';
import { useStoreSelector } from '../../state/hooks/useStoreSelector';
import { useStores } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { SavedKeySection } from './SavedKeySection';
import { TestResultBanner } from './TestResultBanner';
import { useStockKeyForm } from './useStockKeyForm';

export function StockKeyScreen({ navigation }: StackScreenProps<'StockKey'>): ReactNode {
  const form = useStockKeyForm();
  const hasSavedKey = useStoreSelector(useStores().stockKey, ({ status }) => status === 'saved');
  const [isMasked, setIsMasked] = useState(true);

  const header = <ScreenHeader title="Stock data key" onBack={() => navigation.goBack()} />;
  const footer = (
    <>
      {form.testResult && <TestResultBanner result={form.testResult} />}
      <FormError message={form.formError} />
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            label="Test"
            variant="secondary"
            isBusy={form.runningAction === 'test'}
            onPress={form.submitTest}
          />
        </View>
        <View style={styles.button}>
          <Button label="Save" isBusy={form.runningAction === 'save'} onPress={form.submitSave} />
        </View>
      </View>
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <Text color="textMuted">
        US stocks and ETFs need your own key for the stock data service. Crypto needs none.
      </Text>
      <TextField
        label="API key"
        placeholder={hasSavedKey ? 'Paste a new key' : 'Paste your key'}
        value={form.text}
        error={form.fieldError}
        secureTextEntry={isMasked}
        readOnly={form.runningAction !== null}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={form.changeText}
        onSubmitEditing={form.submitSave}
        trailing={
          <IconButton
            icon={isMasked ? Eye : EyeOff}
            label={isMasked ? 'Show key' : 'Hide key'}
            variant="plain"
            color="textMuted"
            onPress={() => setIsMasked(!isMasked)}
          />
        }
      />
      <SavedKeySection onRemoved={form.clearMessages} />
      <Text variant="caption" color="textMuted">
        The key is kept in this device’s secure storage and sent only to the stock data service. It
        is never part of a backup.
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
