import { shallow } from 'zustand/vanilla/shallow';
import type { Notice } from '../../filter/snapshot';
import { nameSome } from '../../model/quantities';
import type { Setup } from '../../model/setup';
import { paidPartsOf } from '../../policy/paid-setup';
import type { App } from '../app';

const NOTICE_ID = 'trial-end';

const lastArranged = new WeakMap<App, unknown[]>();

function trialEndNotice(setup: Setup): Notice {
  const parts = paidPartsOf(setup).map(({ amount, names }) => `${amount} (${nameSome(names)})`);
  const change =
    parts.length > 0
      ? `Paused until you unlock Pro: ${parts.join(', ')}.`
      : 'Privacy grades are now hidden.';
  return { title: 'Your trial has ended', body: `${change} Your free rules still apply.` };
}

/** Keeps the notification of the trial's end scheduled, so that it arrives with the app closed. */
export async function followTrialNotice(app: App): Promise<void> {
  const { tier, setup } = app.state;
  const { notifications, clock } = app.ports;
  const inputs = tier.kind === 'trial' ? [tier.endsAt, setup] : [tier.kind];
  if (shallow(lastArranged.get(app), inputs)) return;

  if (tier.kind === 'pro') await notifications.cancel(NOTICE_ID);
  // At a start the tier lags behind the clock, and the notification may have arrived already.
  if (tier.kind === 'trial' && tier.endsAt > clock.now()) {
    if ((await notifications.consent()) !== 'granted') return;
    await notifications.schedule(NOTICE_ID, tier.endsAt, trialEndNotice(setup));
  }
  lastArranged.set(app, inputs);
}
