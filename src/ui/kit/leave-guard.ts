import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from './confirm';

export function useConfirmDiscard() {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      actions: [{ label: 'Discard', value: true, destructive: true }],
      cancelLabel: 'Keep editing',
    });
}

/** Asks before an edited form is left. Gives a function that leaves unasked, for after a save. */
export function useLeaveGuard(edited: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);
  usePreventRemove(edited, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
