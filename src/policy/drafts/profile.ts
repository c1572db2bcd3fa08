import { z } from 'zod';
import { appIdSchema } from '../../model/app-id';
import { type Profile, profileSchema, type Setup } from '../../model/setup';
import { newId } from '../edits/edit';
import { appIdsWith } from '../profiles';
import { unusedNameSchema } from './name';

/** Apps stand in lists, because a form reads the dots in a key as a path. */
export const profileDraftOf = (profile?: Profile) => ({
  id: profile?.id ?? newId(),
  name: profile?.name ?? '',
  lockdown: profile?.lockdown ?? false,
  blockedGroupIds: profile?.blockedGroupIds ?? [],
  allowedAppIds: profile ? appIdsWith(profile, 'allow') : [],
  deniedAppIds: profile ? appIdsWith(profile, 'deny') : [],
});

export const profileDraftSchema = ({ profiles }: Setup, id: string) =>
  profileSchema
    .omit({ appPolicy: true })
    .extend({
      name: unusedNameSchema(profiles, id),
      allowedAppIds: z.array(appIdSchema),
      deniedAppIds: z.array(appIdSchema),
    })
    .transform(({ allowedAppIds, deniedAppIds, ...profile }): Profile => {
      const allowed = allowedAppIds.map((appId) => [appId, 'allow'] as const);
      const denied = deniedAppIds.map((appId) => [appId, 'deny'] as const);
      // For an app in both lists, the one that the form shows counts.
      const policies = profile.lockdown ? [...denied, ...allowed] : [...allowed, ...denied];
      return { ...profile, appPolicy: Object.fromEntries(policies) };
    });
