import { useMemo } from 'react';
import { UNNAMED_NETWORKS } from '../../../model/network';
import type { Limit } from '../../../model/setup';
import { limitDraftOf, limitDraftSchema } from '../../../policy/drafts/limit';
import { removeLimit, saveLimit } from '../../../policy/edits/limits';
import { isWifi } from '../../../policy/networks';
import { isPaidLimit } from '../../../policy/tiers';
import { TRAVEL_LIMIT_ID } from '../../../policy/travel';
import { IconTile } from '../../kit/avatar';
import { FieldError } from '../../kit/field';
import { Headline } from '../../kit/headline';
import { PickerRow } from '../../kit/picker';
import { Section } from '../../kit/section';
import { Segmented } from '../../kit/segmented';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../shell/app-context';
import { usePaid } from '../../shell/paid';
import { networkLook } from '../networks/network-look';
import { WifiNameNotice } from '../networks/wifi-name-notice';
import { useAppOptions } from '../parts/app-options';
import { useDraft } from '../parts/draft';
import { EditorScreen } from '../parts/editor-screen';
import { AllowlistNotice } from '../parts/notices';
import { SparedServices } from '../parts/spared-services';
import { ProfilePickerRow } from '../profiles/profile-picker-row';
import { AllowanceSection } from './allowance-section';

const SCOPES = [
  { value: 'app', label: 'App' },
  { value: 'device', label: 'Device' },
  { value: 'network', label: 'Network' },
] as const;

type Subject = Pick<Limit, 'scope' | 'targetId'>;

function SubjectSection({
  scope,
  targetId,
  error,
  onChange,
}: Subject & { error?: string; onChange(subject: Subject): void }) {
  const { ifUnlocked } = usePaid('networkLimits');
  const networks = useAppState(({ setup }) => setup.networks);
  const apps = useAppOptions(
    useMemo(() => (scope === 'app' && targetId ? [targetId] : []), [scope, targetId]),
  );
  const networkOptions = networks.map((network) => ({
    value: network.id,
    label: network.label,
    leading: <IconTile {...networkLook(network)} />,
  }));
  function chooseScope(chosen: Limit['scope']) {
    if (chosen === scope) return;
    const subject = {
      scope: chosen,
      targetId: chosen === 'network' ? UNNAMED_NETWORKS.cellular.id : null,
    };
    if (isPaidLimit(subject)) ifUnlocked(() => onChange(subject));
    else onChange(subject);
  }
  return (
    <>
      <Segmented label="What to limit" options={SCOPES} value={scope} onChange={chooseScope} />
      {scope !== 'device' && (
        <Section>
          <PickerRow
            title={scope === 'app' ? 'App' : 'Network'}
            options={scope === 'app' ? apps : networkOptions}
            value={targetId}
            onChange={(chosen) => onChange({ scope, targetId: chosen })}
          />
          <FieldError message={error} />
        </Section>
      )}
      {networks.some((network) => network.id === targetId && isWifi(network)) && <WifiNameNotice />}
    </>
  );
}

export function LimitEditor({ route }: ScreenProps<'LimitEditor'>) {
  const setup = useAppState((state) => state.setup);
  const saved = setup.limits.find(({ id }) => id === route.params?.id);
  const { form, values, errors, set } = useDraft(
    () => limitDraftOf(saved),
    () => limitDraftSchema(setup),
  );
  const subject = { scope: values.scope, targetId: values.targetId };
  const isForTravel = values.id === TRAVEL_LIMIT_ID;
  return (
    <EditorScreen
      title={route.params ? 'Limit' : 'New Limit'}
      form={form}
      editOf={saveLimit}
      paidFeature={isPaidLimit(values) && 'networkLimits'}
      removal={saved && { kind: 'limit', name: 'Limit', edit: removeLimit(saved.id) }}
    >
      {isForTravel ? (
        <Headline title="Cellular data in Travel" detail="This limit ends with the travel setup." />
      ) : (
        <SubjectSection {...subject} error={errors.targetId?.message} onChange={set} />
      )}
      <AllowanceSection {...subject} values={values} errors={errors} set={set} />
      {!isForTravel && (
        <Section
          footer={
            values.profileId
              ? 'Data counts all the time, and is held only while this profile is on.'
              : undefined
          }
        >
          <ProfilePickerRow
            title="Applies In"
            none="Every profile"
            value={values.profileId}
            onChange={(profileId) => set({ profileId })}
          />
        </Section>
      )}
      <AllowlistNotice stopsApps />
      {values.scope !== 'app' && <SparedServices />}
    </EditorScreen>
  );
}
