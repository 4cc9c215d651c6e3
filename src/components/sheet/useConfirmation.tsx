import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Button } from '../Button';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { useSheet } from './SheetProvider';

interface ConfirmationRequest {
  /** Drawn above the title, such as an instrument's logo. */
  figure?: ReactNode;
  title: string;
  message: string;
  /** Drawn between the message and the buttons. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
}

interface ConfirmationProps extends ConfirmationRequest {
  onAnswer: (isConfirmed: boolean) => void;
}

function Confirmation({
  figure,
  title,
  message,
  details,
  confirmLabel,
  cancelLabel = 'Cancel',
  onAnswer,
}: ConfirmationProps): ReactNode {
  useAnnouncement(`${title} ${message}`);
  return (
    <View style={styles.container}>
      <View style={styles.question}>
        {figure}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {details}
      <Button label={confirmLabel} variant="destructive" onPress={() => onAnswer(true)} />
      <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
    </View>
  );
}

/** Returns a function that asks before a destructive action. Dismissing the sheet answers false. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { openSheet, closeSheet } = useSheet();

  return (request) =>
    new Promise((resolve) => {
      function handleAnswer(isConfirmed: boolean): void {
        resolve(isConfirmed);
        closeSheet();
      }
      openSheet({
        content: <Confirmation {...request} onAnswer={handleAnswer} />,
        onClose: () => resolve(false),
      });
    });
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  question: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.md,
  },
});
