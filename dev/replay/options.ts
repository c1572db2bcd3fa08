import { parseArgs } from 'node:util';
import { InputError } from '../../src/model/errors';
import {
  BUNDLED_LISTS,
  COMMUNITY_LISTS,
  type CommunityListId,
  type ListId,
} from '../../src/model/tracker-list';

const USAGE =
  'Usage: replay FILE [--setup SETUP.json] [--tier free|pro] [--list ID[=FILE]]... [--print flows|apps]';

type ListOption = { id: CommunityListId; path: string } | { id: ListId; path: null };

function oneOf<const Choice extends string>(option: string, value: string, choices: Choice[]) {
  const choice = choices.find((known) => known === value);
  if (!choice) throw new InputError(`--${option} takes ${choices.join(' or ')}, not “${value}”.`);
  return choice;
}

function listOption(text: string): ListOption {
  const bundled = BUNDLED_LISTS.find((id) => id === text);
  if (bundled) return { id: bundled, path: null };
  const community = COMMUNITY_LISTS.find((id) => text.startsWith(`${id}=`));
  if (community) return { id: community, path: text.slice(community.length + 1) };
  throw new InputError(`--list takes full, hagezi=FILE or easyprivacy=FILE, not “${text}”.`);
}

export function parseOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      setup: { type: 'string' },
      tier: { type: 'string', default: 'pro' },
      list: { type: 'string', multiple: true, default: [] },
      print: { type: 'string', default: 'flows' },
    },
  });
  const [path, ...others] = positionals;
  if (path === undefined || others.length > 0) throw new InputError(USAGE);
  return {
    path,
    setupPath: values.setup,
    tier: oneOf('tier', values.tier, ['free', 'pro']),
    lists: values.list.map(listOption),
    print: oneOf('print', values.print, ['flows', 'apps']),
  };
}

export type Options = ReturnType<typeof parseOptions>;
