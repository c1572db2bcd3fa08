import { nameSome } from '../../../model/quantities';
import type { Profile, Setup } from '../../../model/setup';
import { profileDraftOf, profileDraftSchema } from '../../../policy/drafts/profile';
import { removeProfile, saveProfile } from '../../../policy/edits/profiles';
import { groupsBlockedBy } from '../../../policy/groups';
import { profileOf, usesOfProfile } from '../../../policy/profiles';
import { isBuiltInProfile, isNextProfilePaid, paidProfileIds } from '../../../policy/tiers';
import { FormField } from '../../kit/field';
import { Section } from '../../kit/section';
import { SwitchRow } from '../../kit/toggle';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../shell/app-context';
import { type FormatTime, useFormatTime } from '../../shell/times';
import { nameLimit } from '../limits/limit-look';
import { AppsSection } from '../parts/apps-section';
import { useDraft } from '../parts/draft';
import { EditorScreen } from '../parts/editor-screen';
import { AllowlistNotice } from '../parts/notices';
import type { Removal } from '../parts/removal-row';
import { SparedServices } from '../parts/spared-services';
import { deletedToo } from '../parts/words';
import { describeTimes } from '../schedules/schedule-look';
import { BlockedGroupsSection } from './blocked-groups-section';
import { useActiveProfile } from './profile-look';

const APP_LISTS = {
  allowedAppIds: {
    title: 'Allowed apps',
    sheetTitle: 'Allowed Apps',
    footer: 'Every other app is denied.',
  },
  deniedAppIds: {
    title: 'Denied apps',
    sheetTitle: 'Denied Apps',
    footer: 'Every other app is allowed. Connections that are already open may finish.',
  },
};

function removalOf(
  setup: Setup,
  { id, name }: Profile,
  isActive: boolean,
  formatTime: FormatTime,
): Removal {
  const { networks, isForHotspots, schedules, limits } = usesOfProfile(setup, id);
  const places = [...networks.map(({ label }) => label), ...(isForHotspots ? ['hotspots'] : [])];
  return {
    kind: 'profile',
    name,
    edit: removeProfile(id),
    consequences: [
      isActive && 'It is on now.',
      places.length > 0 && `It will no longer turn on for ${nameSome(places)}.`,
      deletedToo(
        'schedule',
        schedules.map((times) => describeTimes(times, formatTime)),
      ),
      deletedToo(
        'limit',
        limits.map((limit) => nameLimit(setup, limit)),
      ),
    ],
  };
}

export function ProfileEditor({ route }: ScreenProps<'ProfileEditor'>) {
  const setup = useAppState((state) => state.setup);
  const active = useActiveProfile();
  const formatTime = useFormatTime();
  const saved = profileOf(setup, route.params?.id);
  const { form, values, set } = useDraft(
    () => profileDraftOf(saved),
    ({ id }) => profileDraftSchema(setup, id),
  );
  const isOwn = !isBuiltInProfile(values.id);
  const isPaid = saved ? paidProfileIds(setup).has(saved.id) : isNextProfilePaid(setup);
  const list = values.lockdown ? 'allowedAppIds' : 'deniedAppIds';
  return (
    <EditorScreen
      title={saved?.name ?? 'New Profile'}
      form={form}
      editOf={saveProfile}
      paidFeature={isPaid && 'profiles'}
      removal={isOwn && saved && removalOf(setup, saved, active.id === saved.id, formatTime)}
    >
      {isOwn && (
        <Section>
          <FormField control={form.control} name="name" label="Name" placeholder="Work" />
        </Section>
      )}
      <Section>
        <SwitchRow
          title="Lockdown"
          subtitle="Only the apps that you allow may connect."
          value={values.lockdown}
          onChange={(lockdown) => set({ lockdown })}
        />
      </Section>
      <AppsSection
        {...APP_LISTS[list]}
        appIds={values[list]}
        onChange={(appIds) => set({ [list]: appIds })}
      />
      <BlockedGroupsSection
        groupIds={values.blockedGroupIds}
        onChange={(groupIds) => set({ blockedGroupIds: groupIds })}
      />
      <AllowlistNotice
        stopsApps={values.lockdown || values.deniedAppIds.length > 0}
        groups={groupsBlockedBy(setup, values)}
      />
      {values.lockdown && <SparedServices />}
    </EditorScreen>
  );
}
