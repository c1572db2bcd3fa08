import { useMemo } from 'react';
import { nameSome } from '../../../model/quantities';
import type { Group, Setup } from '../../../model/setup';
import {
  groupDraftOf,
  groupDraftSchema,
  joinDomains,
  splitDomains,
} from '../../../policy/drafts/group';
import { removeGroup, saveGroup } from '../../../policy/edits/groups';
import { groupOf, usesOfGroup } from '../../../policy/groups';
import { FormField } from '../../kit/field';
import { Section } from '../../kit/section';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../shell/app-context';
import { type FormatTime, useFormatTime } from '../../shell/times';
import { AppsSection } from '../parts/apps-section';
import { useDraft } from '../parts/draft';
import { EditorScreen } from '../parts/editor-screen';
import { AllowlistNotice } from '../parts/notices';
import type { Removal } from '../parts/removal-row';
import { deletedToo } from '../parts/words';
import { describeTimes } from '../schedules/schedule-look';
import { DomainsSection } from './domains-section';

function removalOf(setup: Setup, { id, name }: Group, formatTime: FormatTime): Removal {
  const { profiles, schedules } = usesOfGroup(setup, id);
  const blockers = nameSome(profiles.map((profile) => profile.name));
  return {
    kind: 'group',
    name,
    edit: removeGroup(id),
    consequences: [
      blockers && `${blockers} will no longer block it.`,
      deletedToo(
        'schedule',
        schedules.map((times) => describeTimes(times, formatTime)),
      ),
    ],
  };
}

export function GroupEditor({ route }: ScreenProps<'GroupEditor'>) {
  const setup = useAppState((state) => state.setup);
  const formatTime = useFormatTime();
  const saved = groupOf(setup, route.params?.id);
  const { form, values, errors, set } = useDraft(
    () => groupDraftOf(saved),
    ({ id }) => groupDraftSchema(setup, id),
  );
  const { appIds } = values;
  const domains = useMemo(() => splitDomains(values.domains), [values.domains]);
  const blocked = useMemo(() => [{ domains, appIds: [] }], [domains]);
  return (
    <EditorScreen
      title={saved?.name ?? 'New Group'}
      form={form}
      editOf={saveGroup}
      paidFeature="groups"
      removal={saved && removalOf(setup, saved, formatTime)}
    >
      <Section>
        <FormField control={form.control} name="name" label="Name" placeholder="News" />
      </Section>
      <DomainsSection
        domains={domains}
        error={errors.domains?.message}
        onChange={(changed) => set({ domains: joinDomains(changed) })}
      />
      <AppsSection
        title="Apps"
        footer="While the group is blocked, these apps cannot connect at all."
        appIds={appIds}
        onChange={(changed) => set({ appIds: changed })}
      />
      <AllowlistNotice stopsApps={appIds.length > 0} groups={blocked} />
    </EditorScreen>
  );
}
