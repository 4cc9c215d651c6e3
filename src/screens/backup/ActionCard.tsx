import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormError } from '../../components/form/FormError';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/layout';
import { useSubmission } from '../common/useSubmission';

interface ActionCardProps extends PropsWithChildren {
  title: string;
  description: string;
  button: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'>;
  action: () => Promise<void>;
}

/** A card whose button runs `action`. A failure stays above the button until the next attempt. */
export function ActionCard({
  title,
  description,
  button,
  action,
  children,
}: ActionCardProps): ReactNode {
  const { isSubmitting, errorMessage, submitAction } = useSubmission();
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{description}</Text>
      </View>
      {children}
      <FormError message={errorMessage} />
      <Button {...button} isBusy={isSubmitting} onPress={() => submitAction(action)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { gap: spacing.xs },
});
