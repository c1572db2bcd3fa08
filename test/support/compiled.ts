import { bundledOnDisk } from '../../dev/node/ports';
import { buildListIndex, openListIndex } from '../../src/filter/list-index';
import { Rules } from '../../src/filter/rules';
import { DAY } from '../../src/model/time';
import { compile } from '../../src/policy/compile/compile';
import { NO_OVERRIDES } from '../../src/policy/overrides';
import { START } from './test-app';

export const OWN_APP = 'com.example.privacyblocker';

export const COMMUNITY_DOMAINS = {
  hagezi: ['metrics.example.com', 'beacon.example.net', 'example.co.uk', 'graph.facebook.com'],
  easyprivacy: ['other.co.uk', 'fbcdn.net', 'news.example'],
};

/** Index files by the names under which `compileFacts` lists them. */
export const INDEX_FILES = {
  top50: await bundledOnDisk.read('top50'),
  full: await bundledOnDisk.read('full'),
  suffixes: await bundledOnDisk.read('suffixes'),
  hagezi: buildListIndex(COMMUNITY_DOMAINS.hagezi),
  easyprivacy: buildListIndex(COMMUNITY_DOMAINS.easyprivacy),
};

const INDEXES = new Map(
  Object.entries(INDEX_FILES).map(([name, bytes]) => [name, openListIndex(bytes)]),
);

export const compileFacts = (facts = {}) => ({
  revision: 'first',
  wipeCount: 0,
  wifiName: null,
  suffixIndex: 'suffixes',
  today: Math.floor(START / DAY),
  tier: { kind: 'pro' },
  ownAppId: OWN_APP,
  overrides: NO_OVERRIDES,
  listIndexes: { top50: 'top50', full: 'full', hagezi: 'hagezi', easyprivacy: 'easyprivacy' },
  learnedNeeded: [],
  ...facts,
});

/** The rules as the filter gets them: through JSON. */
export const rulesOf = (setup, facts) =>
  new Rules(JSON.parse(JSON.stringify(compile(setup, compileFacts(facts)))), INDEXES);
