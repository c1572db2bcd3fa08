import { useCallback } from 'react';
import { type AlertButton, useUiPorts } from '../ports';

interface Question<Answer> {
  title: string;
  message?: string;
  actions: readonly { label: string; value: Answer; destructive?: boolean }[];
  cancelLabel?: string;
}

/** Asks in the system's alert. Gives the chosen action's value, or null if the user cancels. */
export function useConfirm() {
  const { alert } = useUiPorts();
  return useCallback(
    <const Answer>({ title, message, actions, cancelLabel = 'Cancel' }: Question<Answer>) =>
      new Promise<Answer | null>((resolve) => {
        const buttons = actions.map(
          ({ label, value, destructive }): AlertButton => ({
            text: label,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(value),
          }),
        );
        alert(title, message, [
          ...buttons,
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
        ]);
      }),
    [alert],
  );
}
