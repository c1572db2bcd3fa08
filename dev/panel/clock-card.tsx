import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Clock from 'lucide-react-native/icons/clock';
import { DAY, HOUR, MINUTE } from '../../src/model/time';
import { useDevice, usePhoneState, usePhoneTime } from '../browser/device-context';
import { Card, ChoiceSetting, InputSetting, PanelButton } from './controls';

const STEPS = { '+15 min': 15 * MINUTE, '+1 hour': HOUR, '+1 day': DAY };
const TIME_ZONES = Object.fromEntries(
  ['UTC', ...Intl.supportedValuesOf('timeZone')].map((zone) => [zone, zone]),
);

function Now() {
  return <time>{format(usePhoneTime(), 'EEE d MMM yyyy, HH:mm')}</time>;
}

export function ClockCard() {
  const { phone } = useDevice();
  const { timeZone } = usePhoneState();
  const moveTo = (form: FormData) =>
    phone.setTime(parseISO(String(form.get('time')), { in: tz(timeZone) }).getTime());
  return (
    <Card title="Clock" icon={Clock} tone="purple">
      <div className="setting">
        Now <Now />
      </div>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, step]) => (
          <PanelButton key={label} onClick={() => phone.setTime(phone.clock.now() + step)}>
            {label}
          </PanelButton>
        ))}
        <PanelButton onClick={() => phone.setTime(Date.now())}>Real time</PanelButton>
      </div>
      <form className="setting" action={moveTo}>
        <InputSetting
          label="Move to"
          name="time"
          type="datetime-local"
          required
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
        />
        <PanelButton type="submit">Set</PanelButton>
      </form>
      <ChoiceSetting
        label="Time zone"
        value={timeZone}
        options={{ ...TIME_ZONES, [timeZone]: timeZone }}
        onChange={(zone) => phone.setTimeZone(zone)}
      />
    </Card>
  );
}
