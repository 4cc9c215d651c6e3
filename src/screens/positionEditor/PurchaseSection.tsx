import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../components/LocaleProvider';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { formatExactNumber, formatPrice } from '../../format/numbers';
import { spacing } from '../../theme/layout';
import { FigureRow } from './FigureRow';
import { PriceField, QuantityField } from './inputFields';
import type { FormPrice } from './useFormPrice';
import type { PositionForm } from './usePositionForm';

interface PurchaseSectionProps {
  form: PositionForm;
  marketPrice: FormPrice;
}

/** Takes a further purchase and previews its effect. The form's Save stores the result. */
export function PurchaseSection({ form, marketPrice }: PurchaseSectionProps): ReactNode {
  const { values, errors, lot, updateValues } = form;
  const locale = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);

  function removePurchase(): void {
    updateValues({ purchaseQuantity: '', purchasePrice: '' });
    setIsExpanded(false);
  }

  if (!isExpanded) {
    return (
      <View style={styles.expandButton}>
        <TextButton label="Add purchase" icon={Plus} onPress={() => setIsExpanded(true)} />
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          New purchase
        </Text>
        <IconButton
          icon={X}
          label="Remove purchase"
          variant="plain"
          color="textMuted"
          onPress={removePurchase}
        />
      </View>
      <QuantityField
        label="Quantity bought"
        value={values.purchaseQuantity}
        error={errors.purchaseQuantity}
        unit={values.instrument?.base}
        onChangeText={(purchaseQuantity) => updateValues({ purchaseQuantity })}
      />
      <PriceField
        label="Purchase price"
        value={values.purchasePrice}
        error={errors.purchasePrice}
        marketPrice={marketPrice}
        onChangeText={(purchasePrice) => updateValues({ purchasePrice })}
      />
      <View style={styles.preview}>
        <FigureRow label="New quantity" figure={formatExactNumber(lot?.quantity ?? null, locale)} />
        <FigureRow label="New average" figure={formatPrice(lot?.avgPrice ?? null, locale)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  expandButton: { alignItems: 'flex-start', marginVertical: -spacing.md },
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    marginRight: -spacing.md,
  },
  preview: { gap: spacing.xs },
});
