import { useMutation, useQuery } from '@tanstack/react-query';
import { type Entitlements, unlock } from '../../app/account/entitlements';
import { Button } from '../kit/button';
import { useConfirm } from '../kit/confirm';
import { Column } from '../kit/layout';
import { Notice } from '../kit/notice';
import { useToast } from '../kit/toast';
import { useAttempt } from '../shell/actions';
import { useApp } from '../shell/app-context';

const SETBACKS = {
  pending: {
    title: 'Waiting for approval',
    message: 'Pro unlocks by itself once the purchase is approved.',
  },
  notAllowed: {
    title: 'Purchases are turned off',
    message: 'Screen Time, or whoever manages this iPhone, does not allow in-app purchases.',
  },
  notFound: {
    title: 'No purchase found',
    message: 'Check that this iPhone uses the Apple Account that bought Pro.',
  },
  failed: {
    title: 'The App Store could not do that',
    message: 'Check your connection and try again. You are never charged twice for Pro.',
  },
};

export function PurchaseButtons({ entitlements }: { entitlements: Entitlements }) {
  const app = useApp();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const price = useQuery({ queryKey: ['price'], queryFn: () => entitlements.price() });
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (way: 'purchase' | 'restore') => unlock(app, way),
    onSuccess(outcome) {
      if (outcome === 'cancelled') return;
      if (outcome === 'unlocked') return toast('Pro unlocked');
      confirm({ ...SETBACKS[outcome], actions: [], cancelLabel: 'OK' });
    },
  });
  const propsFor = (way: 'purchase' | 'restore') => ({
    onPress: () => attempt(() => mutateAsync(way)),
    busy: isPending && variables === way,
    disabled: isPending,
  });

  return (
    <Column gap="xs">
      {price.data && <Button label={`Unlock Pro for ${price.data}`} {...propsFor('purchase')} />}
      {price.isPending && <Button label="Asking for the price…" {...propsFor('purchase')} busy />}
      {price.data === null && (
        <Notice
          kind="warning"
          title="The App Store cannot be reached"
          message="Check your connection to see the price."
          action={{ label: 'Try again', onPress: price.refetch }}
        />
      )}
      <Button label="Restore purchase" variant="plain" {...propsFor('restore')} />
    </Column>
  );
}
