import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useDevice, usePhoneState } from '../browser/device-context';
import { Card, ChoiceSetting } from './controls';

export function StoreCard() {
  const { phone } = useDevice();
  const state = usePhoneState();
  return (
    <Card title="App Store" icon={ShoppingBag} tone="blue">
      <ChoiceSetting
        label="Payment sheet"
        value={state.purchaseAnswer}
        options={{
          unlocked: 'Pay',
          cancelled: 'Cancel',
          pending: 'Ask a parent',
          notAllowed: 'Purchases are off',
          failed: 'Fail',
        }}
        onChange={(purchaseAnswer) => phone.set({ purchaseAnswer })}
      />
      <ChoiceSetting
        label="Pro is"
        value={state.purchase}
        options={{
          none: 'Not bought',
          pending: 'Awaiting approval',
          owned: 'Bought',
          elsewhere: 'Bought on another phone',
          refunded: 'Refunded',
        }}
        onChange={(purchase) => phone.set({ purchase })}
      />
    </Card>
  );
}
