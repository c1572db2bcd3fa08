import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useForm } from 'react-hook-form';
import { catalogAppName } from '../../src/catalog/apps';
import { MAX_APP_ID_LENGTH } from '../../src/model/app-id';
import { formatBytes, MEGABYTE } from '../../src/model/quantities';
import { useDevice, usePhoneState } from '../browser/device-context';
import { SAMPLE_APPS } from '../traffic/sample-apps';
import { Card, InputSetting, PanelButton } from './controls';
import { useJob } from './use-job';

const MAX_MEGABYTES = 100_000;
const MILLISECONDS_PER_MEGABYTE = 40;
const EXAMPLE = {
  appId: 'example.chatterbox.ChatterboxClub',
  domain: 'api.chatterbox.example',
  ip: '52.208.1.1',
  megabytes: 1,
};

const connectionOf = ({ appId, domain, ip, megabytes }: typeof EXAMPLE) => ({
  appId: appId.trim(),
  domain: domain.trim() || null,
  ip: ip.trim() || null,
  bytesIn: Math.round(megabytes * MEGABYTE),
});

export function ConnectionCard() {
  const { phone } = useDevice();
  const { register, handleSubmit } = useForm({ defaultValues: EXAMPLE });
  const job = useJob();
  const disabled = usePhoneState().isOffline || job.isRunning;

  const connect = handleSubmit((fields) =>
    job.start(async () => {
      const [isAllowed] = await phone.connect([connectionOf(fields)]);
      return isAllowed ? 'Allowed.' : 'Blocked.';
    }),
  );

  const download = handleSubmit((fields) =>
    job.start(async ({ signal, report }) => {
      const connection = connectionOf(fields);
      const arrived = await phone.download(connection, async (soFar) => {
        report(soFar / connection.bytesIn);
        if (!signal.aborted)
          await new Promise((resolve) => setTimeout(resolve, MILLISECONDS_PER_MEGABYTE));
      });
      if (arrived === 0) return 'Blocked.';
      return `${arrived < connection.bytesIn ? 'Stopped after' : 'Downloaded'} ${formatBytes(arrived)}.`;
    }),
  );

  return (
    <Card title="One connection" icon={ArrowUpDown} tone="indigo">
      <form onSubmit={connect}>
        <InputSetting
          label="App id"
          list="sample-apps"
          required
          pattern=".*\S.*"
          maxLength={MAX_APP_ID_LENGTH}
          {...register('appId')}
        />
        <InputSetting label="Host" {...register('domain')} />
        <InputSetting label="Address" {...register('ip')} />
        <InputSetting
          label="Megabytes"
          type="number"
          required
          min={0.001}
          max={MAX_MEGABYTES}
          step="any"
          {...register('megabytes', { valueAsNumber: true })}
        />
        <div className="buttons">
          <PanelButton type="submit" disabled={disabled}>
            Connect
          </PanelButton>
          <PanelButton
            disabled={disabled}
            onClick={({ currentTarget }) => currentTarget.form?.reportValidity() && download()}
          >
            Long download
          </PanelButton>
        </div>
      </form>
      <datalist id="sample-apps">
        {SAMPLE_APPS.map(({ id }) => (
          <option key={id} value={id} label={catalogAppName(id)} />
        ))}
      </datalist>
      {job.status}
    </Card>
  );
}
