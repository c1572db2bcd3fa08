import { Activity, useState } from 'react';
import { useDevice } from '../browser/device-context';
import { useIsFramed } from '../browser/ui-ports';
import { ClockCard } from './clock-card';
import { ConnectionCard } from './connection-card';
import { MailCard, NotificationsCard } from './message-cards';
import { NetworkCard } from './network-card';
import { ShareCard } from './share-card';
import { StoreCard } from './store-card';
import { PermissionsCard, PhoneCard } from './system-cards';
import { TrafficCard } from './traffic-card';

function Cards() {
  const { inboxAddress } = useDevice();
  return (
    <div className="panel-body">
      <h2>Simulated iPhone</h2>
      <p>This panel plays iOS and the other apps. The app and its rules are real.</p>
      <div className="cards">
        <div>
          <TrafficCard />
          <ShareCard />
          <ConnectionCard />
          <NetworkCard />
          <PhoneCard />
        </div>
        <div>
          <PermissionsCard />
          <ClockCard />
          <StoreCard />
          <NotificationsCard />
          {inboxAddress && <MailCard address={inboxAddress} />}
        </div>
      </div>
    </div>
  );
}

/** Beside the phone, or behind a handle below it in a narrow window. */
export function Panel() {
  const isFramed = useIsFramed();
  const [isOpen, setOpen] = useState(false);
  return (
    <aside className="panel" aria-label="Device panel">
      {!isFramed && (
        <button
          type="button"
          className="handle"
          aria-expanded={isOpen}
          onClick={() => setOpen(!isOpen)}
        >
          Device panel
        </button>
      )}
      <Activity mode={isFramed || isOpen ? 'visible' : 'hidden'}>
        <Cards />
      </Activity>
    </aside>
  );
}
