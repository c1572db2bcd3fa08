export const BUNDLED_LISTS = ['top50', 'full'] as const;
export const COMMUNITY_LISTS = ['hagezi', 'easyprivacy'] as const;
export const LISTS = [...BUNDLED_LISTS, ...COMMUNITY_LISTS] as const;

export type CommunityListId = (typeof COMMUNITY_LISTS)[number];
export type ListId = (typeof LISTS)[number];

export const LIST_NAMES: Record<ListId, string> = {
  top50: 'Top 50',
  full: 'Full list',
  hagezi: 'Hagezi',
  easyprivacy: 'EasyPrivacy',
};

export const isCommunityList = (id: string): id is CommunityListId =>
  COMMUNITY_LISTS.some((known) => known === id);
