import Compass from 'lucide-react-native/icons/compass';
import { retrySafariRules, safariInputsOf } from '../../app/shield/safari';
import { countOf, formatCount } from '../../model/quantities';
import { LIST_NAMES } from '../../model/tracker-list';
import { IconTile } from '../kit/avatar';
import { Button } from '../kit/button';
import { Headline } from '../kit/headline';
import { Notice } from '../kit/notice';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { ErrorState, LoadingState } from '../kit/states';
import { Text } from '../kit/text';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { useSafariBlocker } from './use-safari-blocker';

const ALL_FITS =
  'The total counts overlapping domains once. Lists stop what a page loads from other sites. Your Everywhere blocks stop the site itself too. Profiles, schedules and pauses do not change these rules.';
const NO_ROOM =
  'Safari limits the size of its rules, so the most valuable come first. Where filtering is on, it still blocks what was left out.';

function Contents() {
  const state = useAppState(({ setup, tier, lists, safari }) => ({ setup, tier, lists, safari }));
  const { allowlist, blocks, lists } = safariInputsOf(state);
  const { cut } = state.safari;
  const parts = [
    { id: 'allowlist', name: 'Allowlist', count: allowlist.length },
    { id: 'blocks', name: 'Everywhere blocks', count: blocks.length },
    ...lists.map((list) => ({ ...list, name: LIST_NAMES[list.id] })),
  ];
  return (
    <Section title="Domains in Safari’s rules" footer={cut.length > 0 ? NO_ROOM : ALL_FITS}>
      {parts.map(({ id, name, count }) => {
        const fitted = Math.min(count, cut.find((source) => source.id === id)?.fitted ?? count);
        return (
          <Row
            key={id}
            title={name}
            subtitle={fitted < count ? `${formatCount(count - fitted)} left out` : undefined}
            value={formatCount(fitted)}
          />
        );
      })}
    </Section>
  );
}

function Status({ isOn }: { isOn: boolean }) {
  const { safari } = useApp().ports;
  const attempt = useAttempt();
  const blocked = useAppState((state) => state.safari.blockedDomains);
  const openSettings = () => attempt(() => safari.openSettings());
  return (
    <>
      <Headline
        leading={<IconTile icon={Compass} tone={isOn ? 'blue' : 'gray'} size={48} />}
        title={`The blocker is ${isOn ? 'on' : 'off'}`}
        detail={`Safari ${isOn ? 'stops' : 'could stop'} ${countOf(blocked, 'domain')}. The blocker never sees the pages you visit.`}
      />
      {isOn ? (
        <Section>
          <Row kind="action" title="Open Settings" onPress={openSettings} />
        </Section>
      ) : (
        <Section padded>
          <Text>
            In Settings, go to <Text bold>Apps › Safari › Extensions</Text> and allow Privacy
            Blocker.
          </Text>
          <Button label="Open Settings" onPress={openSettings} />
        </Section>
      )}
    </>
  );
}

export function SafariScreen() {
  const app = useApp();
  const { data: isOn, error, isPending, refetch } = useSafariBlocker();
  const failure = useAppState(({ safariFailure }) => safariFailure);
  return (
    <Screen title="Safari Blocker">
      {isPending && <LoadingState />}
      {isOn !== undefined && <Status isOn={isOn} />}
      {isOn === undefined && error && (
        <ErrorState title="Safari did not answer" error={error} onRetry={refetch} />
      )}
      {failure && (
        <Notice
          kind="error"
          title="Safari did not take the latest rules"
          message={failure.message}
          action={{ label: 'Try again', onPress: () => retrySafariRules(app) }}
        />
      )}
      <Contents />
    </Screen>
  );
}
