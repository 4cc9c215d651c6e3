import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { TextField } from '../../components/form/TextField';
import { useLocale } from '../../components/LocaleProvider';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { formatDecimalInput } from '../../format/numbers';
import type { FormPrice } from './useFormPrice';

/** A longer quantity needs the whole width of its field. */
const MAX_QUANTITY_LENGTH_WITH_UNIT = 8;

interface InputFieldProps {
  label: string;
  value: string;
  error?: string | null;
  onChangeText: (text: string) => void;
}

export function QuantityField({ unit, ...props }: InputFieldProps & { unit?: string }): ReactNode {
  const unitText = props.value.length <= MAX_QUANTITY_LENGTH_WITH_UNIT && (
    <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.unit}>
      {unit}
    </Text>
  );
  return <TextField {...props} inputMode="decimal" trailing={unitText} />;
}

/** Offers the market price. A price that is not live is offered as the last one, not the current. */
export function PriceField({
  marketPrice: { price, status },
  ...props
}: InputFieldProps & { marketPrice: FormPrice }): ReactNode {
  const locale = useLocale();
  const fillButton = price !== null && (
    <TextButton
      label={status === 'live' ? 'Use current' : 'Use last'}
      onPress={() => props.onChangeText(formatDecimalInput(price, locale))}
    />
  );
  return <TextField {...props} inputMode="decimal" trailing={fillButton} />;
}

interface OptionalTextFieldProps
  extends InputFieldProps, Pick<TextInputProps, 'multiline' | 'autoCapitalize' | 'autoCorrect'> {
  characterLimit: number;
}

/** Counts characters. It sets no `maxLength`, which would cut pasted text without notice. */
export function OptionalTextField({ characterLimit, ...props }: OptionalTextFieldProps): ReactNode {
  const characterCount = props.value.trim().length;
  const counter = (
    <Text
      aria-label={`${characterCount} of ${characterLimit} characters`}
      variant="numberCaption"
      color={characterCount > characterLimit ? 'loss' : 'textMuted'}
    >
      {characterCount}/{characterLimit}
    </Text>
  );
  return <TextField {...props} placeholder="Optional" trailing={counter} />;
}

const styles = StyleSheet.create({
  unit: { maxWidth: '45%' },
});
