import type { CommunityListId } from '../../src/model/tracker-list';

interface Upstream {
  address: string;
  authors: string;
  licence: string;
  licenceAddress: string;
}

export const UPSTREAMS: Record<CommunityListId, Upstream> = {
  hagezi: {
    address:
      'https://cdn.jsdelivr.net/gh/hagezi/dns-blocklists@latest/wildcard/pro-onlydomains.txt',
    authors: 'HaGeZi (https://github.com/hagezi/dns-blocklists)',
    licence: 'GPL-3.0',
    licenceAddress: 'https://github.com/hagezi/dns-blocklists/blob/main/LICENSE',
  },
  easyprivacy: {
    address: 'https://easylist.to/easylist/easyprivacy.txt',
    authors: 'The EasyList authors (https://easylist.to/)',
    licence: 'GPL-3.0-or-later, or CC BY-SA 3.0 or later',
    licenceAddress: 'https://easylist.to/pages/licence.html',
  },
};
