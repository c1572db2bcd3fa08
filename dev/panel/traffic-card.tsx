import Activity from 'lucide-react-native/icons/activity';
import { countOf, formatCount } from '../../src/model/quantities';
import { MAX_RETENTION_DAYS } from '../../src/model/setup';
import { useDevice, useDeviceOptions, usePhoneState } from '../browser/device-context';
import { pickFile } from '../browser/documents';
import { loadPast } from '../traffic/past';
import type { Played } from '../traffic/play';
import { replayFile } from '../traffic/replay-file';
import { Card, PanelButton, SwitchSetting } from './controls';
import { useJob } from './use-job';

const FLOWS_PER_DAY = { usual: 2_000, heavy: 20_000 };

const describe = ({ count, blocked }: Played) =>
  `Played ${countOf(count, 'connection')}, ${formatCount(blocked)} blocked.`;

export function TrafficCard() {
  const device = useDevice();
  const { hasSampleTraffic } = useDeviceOptions();
  const { permission, isFilterStopped } = usePhoneState();
  const job = useJob();
  const isFiltering = permission === 'on' && !isFilterStopped;
  const disabled = job.isRunning || !isFiltering;

  const load = (flowsPerDay: number) =>
    job.start(async (progress) =>
      describe(await loadPast(device, { days: MAX_RETENTION_DAYS, flowsPerDay }, progress)),
    );

  async function replay() {
    const file = await pickFile();
    if (!file) return;
    job.start(async (progress) => {
      const { networks } = (await device.app()).state.setup;
      const { skipped, ...played } = await replayFile(device, file, networks, progress);
      return skipped.count === 0
        ? describe(played)
        : `${describe(played)} Skipped ${countOf(skipped.count, 'line')}. ${skipped.first}`;
    });
  }

  return (
    <Card title="Traffic" icon={Activity} tone="orange">
      <SwitchSetting
        label="Sample traffic"
        value={hasSampleTraffic}
        onChange={(value) => device.options.setState({ hasSampleTraffic: value })}
      />
      <p>
        Simulated: invented apps and real tracker hosts, none of which is contacted.
        {!isFiltering && ' It starts once filtering is on.'}
      </p>
      <div className="buttons">
        <PanelButton
          disabled={disabled}
          title="180,000 connections"
          onClick={() => load(FLOWS_PER_DAY.usual)}
        >
          Load 90 days
        </PanelButton>
        <PanelButton
          disabled={disabled}
          title="1.8 million connections"
          onClick={() => load(FLOWS_PER_DAY.heavy)}
        >
          90 heavy days
        </PanelButton>
        <PanelButton
          disabled={disabled}
          title="JSON lines, moved in time so that they end now"
          onClick={replay}
        >
          Replay a file
        </PanelButton>
      </div>
      {job.status}
    </Card>
  );
}
