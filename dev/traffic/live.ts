import { SECOND } from '../../src/model/time';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { endingAt, sampleVisits } from './sample';
import { SAMPLE_APPS } from './sample-apps';

const BEAT = 2 * SECOND;

/** Lets time pass on the phone. While it filters, a sample app is used on every beat. */
export async function keepLiving(
  phone: SimulatedPhone,
  hasSampleTraffic: () => boolean,
): Promise<never> {
  const visits = sampleVisits(1);
  // Every app shows up on the first beat, so that there is something to look at.
  let visitsDue = SAMPLE_APPS.length;
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, BEAT));
    await phone.tick();
    const { permission, isOffline } = phone.state;
    if (permission !== 'on' || isOffline || !hasSampleTraffic()) continue;
    const connections = Array.from({ length: visitsDue }, () => visits.next().value).flat();
    await phone.connect(endingAt(connections, phone.clock.now()));
    visitsDue = 1;
  }
}
