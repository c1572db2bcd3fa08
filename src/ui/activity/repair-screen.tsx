import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import ActivityIcon from 'lucide-react-native/icons/activity';
import { useState } from 'react';
import type { FilterHealth } from '../../app/filter-health';
import { allowBriefly, BRIEF_ALLOW_LENGTH, endBriefAllow } from '../../app/fixing/overrides';
import { type Diagnosis, diagnose } from '../../app/fixing/repair';
import { countOf } from '../../model/quantities';
import { appNameOf } from '../../policy/apps';
import { setAppDomainRule } from '../../policy/edits/apps';
import { Button } from '../kit/button';
import { Headline } from '../kit/headline';
import { Row } from '../kit/row';
import { Screen } from '../kit/screen';
import { Padded, Section } from '../kit/section';
import { ErrorState, LoadingState } from '../kit/states';
import { type ScreenProps, useStack } from '../navigation/routes';
import { useAttempt, useEdit } from '../shell/actions';
import { useAnswer } from '../shell/answers';
import { useApp, useAppState } from '../shell/app-context';
import { PauseRow } from './pause';
import { ObstacleCard, SuspectRow, TrialCard } from './repair-cards';

const TITLE = 'Fix an App';
const MOST_SUSPECTS = 30;
const FILTER_OFF: FilterHealth['kind'][] = ['off', 'refused', 'unsupported'];

function findingOf({ obstacles, suspects }: Diagnosis, untried: number, name: string) {
  if (obstacles.length > 0) {
    return {
      title: `One of your rules holds ${name} back`,
      detail: 'Allowing a single domain cannot get past it.',
    };
  }
  if (untried > 0) {
    return {
      title: `${countOf(untried, 'blocked domain')} could be the cause`,
      detail: `Allow one for a while, then see whether ${name} works.`,
    };
  }
  if (suspects.length > 0) {
    return {
      title: 'No single domain fixed it',
      detail: `${name} may need several at once. Pause tracker blocking to find out.`,
    };
  }
  return {
    title: `Nothing here holds ${name} back`,
    detail:
      'Nothing that it tried in the last day is blocked now. Make it fail again, then come back.',
  };
}

function Steps({ appId, diagnosis }: { appId: string; diagnosis: Diagnosis }) {
  const app = useApp();
  const stack = useStack();
  const edit = useEdit();
  const attempt = useAttempt();
  const { name, trial } = useAppState(({ setup, install }) => ({
    name: appNameOf(setup, appId),
    trial: install.overrides.briefAllows.find((brief) => brief.appId === appId),
  }));
  const [tried, setTried] = useState<string[]>([]);

  const waiting = diagnosis.suspects.filter(({ destination }) => destination !== trial?.domain);
  const untried = waiting.filter(({ destination }) => !tried.includes(destination));
  const [next] = untried;
  const others = waiting.filter((suspect) => trial || suspect !== next).slice(0, MOST_SUSPECTS);

  const start = (domain: string) => attempt(() => allowBriefly(app, appId, domain));
  const stop = () => attempt(() => endBriefAllow(app, appId));
  function moveOn(from: string) {
    setTried([...tried, from]);
    return next ? start(next.destination) : stop();
  }
  async function keep(domain: string) {
    const rule = setAppDomainRule({ appId, domain }, false);
    if ((await edit(rule, `Allowed ${domain} for ${name}`)) && (await stop())) stack.goBack();
  }

  return (
    <>
      {trial ? (
        <>
          <Headline
            title={`Now try ${name} again`}
            detail="Close it fully, open it, then come back and say how it went."
          />
          <TrialCard
            {...trial}
            hasNext={next !== undefined}
            onKeep={() => keep(trial.domain)}
            onNext={() => moveOn(trial.domain)}
            onStop={stop}
          />
        </>
      ) : (
        <Headline {...findingOf(diagnosis, untried.length, name)} />
      )}
      {diagnosis.obstacles.map((rule) => (
        <ObstacleCard key={rule} appId={appId} rule={rule} />
      ))}
      {next && !trial && (
        <Section title="Most likely">
          <SuspectRow suspect={next} />
          <Padded>
            <Button
              label={`Allow for ${formatDistanceStrict(0, BRIEF_ALLOW_LENGTH)}`}
              onPress={() => start(next.destination)}
            />
          </Padded>
        </Section>
      )}
      {others.length > 0 && (
        <Section title="Other recent blocks">
          {others.map((suspect) => (
            <SuspectRow
              key={suspect.destination}
              suspect={suspect}
              wasTried={tried.includes(suspect.destination)}
              onTry={() => start(suspect.destination)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function RepairScreen({ navigation, route }: ScreenProps<'Repair'>) {
  const { appId } = route.params;
  // A schedule, a network or a cap changes the verdicts without changing the rules.
  const situation = useAppState(({ moment, findings, meters }) => [
    moment,
    findings.network,
    meters,
  ]);
  const { data, error, isPending, refetch } = useAnswer(['diagnosis', appId, situation], (_, app) =>
    diagnose(app, appId),
  );
  const isFilterOff = useAppState(({ health }) => FILTER_OFF.includes(health.kind));
  if (isFilterOff) {
    return (
      <Screen title={TITLE}>
        <Headline
          title="The cause lies elsewhere"
          detail="With filtering off, no rule holds any app back."
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE}>
      {isPending && <LoadingState />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {data && <Steps appId={appId} diagnosis={data} />}
      <Section title="Other ways">
        {data?.obstacles.length === 0 && <PauseRow appId={appId} />}
        <Row
          icon={ActivityIcon}
          tone="orange"
          title="See its connections"
          onPress={() => navigation.navigate('Activity', { appId })}
        />
      </Section>
    </Screen>
  );
}
