import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { Connection } from '../phone/simulated-phone';
import { ADDRESS_PREFIXES, type Destination, SAMPLE_APPS, type SampleApp } from './sample-apps';

const TRACKER_KILOBYTES = 4;
const APPS_BY_USE = SAMPLE_APPS.flatMap((app) => Array<SampleApp>(app.use).fill(app));

/** Each value is what one app does when it is opened. The same seed gives the same visits. */
export function* sampleVisits(seed: number): Generator<Connection[], never> {
  const generator = mersenne(seed);
  const random = () => uniformFloat64(generator);

  function connection(appId: string, [domain, place]: Destination, kilobytes: number): Connection {
    // Most answers are small and a few are large, with `kilobytes` as their mean.
    const bytesIn = Math.ceil(-Math.log(1 - random()) * kilobytes * 1000);
    const ip = `${ADDRESS_PREFIXES[place]}.1.${domain?.length ?? 20}`;
    return { appId, domain, ip, bytesIn, bytesOut: 600 + Math.round(bytesIn / 25) };
  }

  // Its own servers come last, so that no app looks broken by a blocked tracker.
  const visit = ({ id, trackers, chattiness, content, kilobytes }: SampleApp) => [
    ...trackers
      .filter(() => random() < chattiness)
      .map((tracker) => connection(id, tracker, TRACKER_KILOBYTES)),
    ...content.map((server) => connection(id, server, kilobytes)),
  ];

  for (const app of SAMPLE_APPS) yield visit(app);
  for (;;) {
    const app = APPS_BY_USE[Math.floor(random() * APPS_BY_USE.length)];
    if (app) yield visit(app);
  }
}

/** Times a visit's connections one after the other, the last at `end`. */
export const endingAt = (visit: Connection[], end: number): Connection[] =>
  visit.map((connection, at) => ({ ...connection, startedAt: end - (visit.length - 1 - at) }));
