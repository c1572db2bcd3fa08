import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {
  changeRetention,
  lossOfRetention,
  type RetentionLoss,
} from '../../app/account/change-retention';
import { countOf } from '../../model/quantities';
import { MAX_RETENTION_DAYS } from '../../model/setup';
import { FREE_RETENTION_DAYS, retentionDaysOf } from '../../policy/tiers';
import { useConfirm } from '../kit/confirm';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { useStack } from '../navigation/routes';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { ProChip, usePaid } from '../shell/paid';
import { formatDay } from '../traffic/words';

const CHOICES = [1, 3, FREE_RETENTION_DAYS, 30, MAX_RETENTION_DAYS];

const labelOf = (days: number) => (days === 1 ? 'Today only' : countOf(days, 'day'));

const useRetentionDays = () => useAppState(({ setup, tier }) => retentionDaysOf(setup, tier));

function describeLoss({ firstKeptDay, days, contacts, reports }: RetentionLoss): string {
  const lost = [
    days > 0 &&
      `${countOf(contacts, 'contact')} from ${countOf(days, 'day')} before ${formatDay(firstKeptDay)}`,
    reports > 0 && countOf(reports, 'imported report'),
  ].filter(Boolean);
  return lost.length > 0
    ? `This deletes ${lost.join(', and ')}. It cannot be undone.`
    : 'Nothing is that old yet. From now on, older history is deleted every day.';
}

export function RetentionRow() {
  const stack = useStack();
  return (
    <Row
      title="Keep History"
      value={labelOf(useRetentionDays())}
      icon={CalendarClock}
      tone="orange"
      onPress={() => stack.navigate('Retention')}
    />
  );
}

export function RetentionScreen() {
  const app = useApp();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { isUnlocked, offerUpgrade } = usePaid('history');
  const current = useRetentionDays();
  const isLocked = (days: number) => !isUnlocked && days > FREE_RETENTION_DAYS;

  async function agreesToShorten(days: number) {
    const loss = await lossOfRetention(app, days);
    const destructive = loss.days + loss.reports > 0;
    return confirm({
      title: days === 1 ? 'Keep only today?' : `Keep only ${days} days?`,
      message: describeLoss(loss),
      actions: [{ label: destructive ? 'Delete' : 'Change', value: true, destructive }],
    });
  }

  async function choose(days: number) {
    if (days === current) return;
    if (isLocked(days)) return offerUpgrade();
    if (days > current || (await agreesToShorten(days))) await changeRetention(app, days);
  }

  return (
    <Screen title="Keep History">
      <Section footer="Older traffic is deleted every day, and so are reports imported before then. Your rules stay.">
        {[...new Set([...CHOICES, current])]
          .sort((a, b) => a - b)
          .map((days) => (
            <Row
              key={days}
              title={labelOf(days)}
              badge={isLocked(days) && <ProChip />}
              checked={days === current}
              onPress={() => attempt(() => choose(days))}
            />
          ))}
      </Section>
    </Screen>
  );
}
