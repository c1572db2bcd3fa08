import type { UseQueryResult } from '@tanstack/react-query';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useState } from 'react';
import { recentUsageScope } from '../../../app/control/usage';
import { isNamed } from '../../../filter/network-stay';
import { usageTotals } from '../../../history/queries/usage';
import { countOf, formatBytes, sum } from '../../../model/quantities';
import type { Network } from '../../../model/setup';
import { networkLabelSchema } from '../../../policy/drafts/network';
import { changeNetwork, forgetNetwork } from '../../../policy/edits/networks';
import { isWifi, limitsOnNetwork, networkOf } from '../../../policy/networks';
import { IconTile } from '../../kit/avatar';
import { SplitBar } from '../../kit/bars';
import { HeaderButton } from '../../kit/button';
import { Headline } from '../../kit/headline';
import { ListScreen } from '../../kit/list-screen';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { EmptyState, ErrorState, LoadingState } from '../../kit/states';
import { SwitchRow } from '../../kit/toggle';
import type { ScreenProps } from '../../navigation/routes';
import { useEdit } from '../../shell/actions';
import { useAnswer } from '../../shell/answers';
import { useAppState } from '../../shell/app-context';
import { describeAllowance } from '../limits/limit-look';
import { LimitRow } from '../limits/limit-row';
import { appLook } from '../parts/app-options';
import { RemovalRow } from '../parts/removal-row';
import { deletedToo } from '../parts/words';
import { BackToAutomatic } from '../profiles/active-profile';
import { ProfilePickerRow } from '../profiles/profile-picker-row';
import { NameSheet } from './name-sheet';
import { describeNetwork, networkLook } from './network-look';
import { WifiNameNotice } from './wifi-name-notice';

const HOTSPOT_MEANING =
  'On a hotspot, “Mobile only” blocks and the profile for all hotspots apply.';

function NetworkRules({ network }: { network: Network }) {
  const { id, type } = network;
  const edit = useEdit();
  const limits = useAppState(({ setup }) => limitsOnNetwork(setup, id));
  return (
    <>
      <Section footer={type === 'wifi' ? HOTSPOT_MEANING : undefined}>
        <ProfilePickerRow
          title="Profile"
          none="None"
          value={network.profileId}
          onChange={(profileId) => edit(changeNetwork(id, { profileId }))}
        />
        {type === 'wifi' && (
          <SwitchRow
            title="Treat as hotspot"
            value={network.treatAsHotspot}
            onChange={(treatAsHotspot) => edit(changeNetwork(id, { treatAsHotspot }))}
          />
        )}
      </Section>
      {limits.length > 0 && (
        <Section title="Limits">
          {limits.map((limit) => (
            <LimitRow key={limit.id} limit={limit} />
          ))}
        </Section>
      )}
    </>
  );
}

function NoUsage({ isPending, error, refetch }: UseQueryResult) {
  if (isPending) return <LoadingState />;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon={ChartNoAxesColumn}
      title="No data used here yet"
      message="Apps appear once they use this network."
    />
  );
}

export function NetworkDetailScreen({ route, navigation }: ScreenProps<'NetworkDetail'>) {
  const { id } = route.params;
  const setup = useAppState((state) => state.setup);
  const isCurrent = useAppState(({ findings }) => findings.network.id === id);
  const scope = useAppState(recentUsageScope);
  const usage = useAnswer(['network-usage', id, scope], (history) =>
    usageTotals(history, scope, 'app', [id]),
  );
  const [isRenaming, setIsRenaming] = useState(false);
  const network = networkOf(setup, id);
  if (!network) return null;

  const apps = usage.data?.filter(({ bytes }) => bytes > 0) ?? [];
  const total = formatBytes(sum(apps.map(({ bytes }) => bytes)));
  const days = countOf(scope.toDay - scope.fromDay + 1, 'day');
  const look = networkLook(network);
  return (
    <>
      <ListScreen
        title={network.label}
        actions={
          isNamed(network) && <HeaderButton label="Rename" onPress={() => setIsRenaming(true)} />
        }
        header={
          <>
            <Headline
              leading={<IconTile {...look} size={48} />}
              title={usage.data ? `${total} in ${days}` : network.label}
              detail={describeNetwork(network, isCurrent)}
            />
            {isWifi(network) && <WifiNameNotice />}
            <NetworkRules network={network} />
            {isCurrent && <BackToAutomatic />}
          </>
        }
        sections={[{ title: 'Usage by app', items: apps }]}
        keyOf={(app) => app.id}
        renderItem={({ id: appId, bytes }) => (
          <Row
            {...appLook(setup, appId)}
            value={formatBytes(bytes)}
            onPress={() => navigation.navigate('AppDetail', { appId })}
          >
            <SplitBar
              parts={[{ label: 'Data', value: bytes, tone: look.tone }]}
              format={formatBytes}
              fraction={bytes / (apps[0]?.bytes ?? bytes)}
            />
          </Row>
        )}
        empty={<NoUsage {...usage} />}
        footer={
          isNamed(network) &&
          !isCurrent && (
            <RemovalRow
              kind="network"
              name={network.label}
              edit={forgetNetwork(id)}
              consequences={[
                deletedToo('limit', limitsOnNetwork(setup, id).map(describeAllowance)),
              ]}
              onRemoved={navigation.goBack}
            />
          )
        }
      />
      {isRenaming && (
        <NameSheet
          title="Rename Network"
          label="Label"
          footer="Only this app uses the label. It still knows the network by its own name."
          name={network.label}
          schema={networkLabelSchema(setup, id)}
          editOf={(label) => changeNetwork(id, { label })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
