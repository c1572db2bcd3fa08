import { protectionReport } from '../../app/shield/reports';
import { LIVE, type Scope } from '../../history/scope';
import { type Coverage, percentOf } from '../../insights/coverage';
import { countOf, formatCount } from '../../model/quantities';
import { Legend, type Part, SplitBar } from '../kit/bars';
import { Headline } from '../kit/headline';
import { Section } from '../kit/section';
import { useAnswer } from '../shell/answers';
import { useScope } from '../shell/app-context';
import { usePeriod } from '../traffic/range';
import { CoverageScreen } from './coverage-screen';
import { ListCoverage } from './list-coverage';
import { NotMeasured } from './not-measured';

function Summary({ coverage, scope }: { coverage: Coverage; scope: Scope }) {
  const period = usePeriod(scope);
  const { trackerContacts, caught, spared } = coverage;
  const percent = percentOf(caught, trackerContacts);
  if (percent === null) return <NotMeasured advice="Use your apps as usual, then look again." />;
  const parts: Part[] = [
    { label: 'Caught', value: caught, tone: 'green' },
    { label: 'Needed by apps', value: spared, tone: 'gray' },
    { label: 'Not caught', value: trackerContacts - caught - spared, tone: 'orange' },
  ];
  const present = parts.filter(({ value }) => value > 0);
  return (
    <>
      <Headline
        title={`Your lists ${scope.source === LIVE ? 'catch' : 'would catch'} ${percent}% of tracker contacts`}
        detail={`${formatCount(caught)} of ${countOf(trackerContacts, 'contact')} by all apps ${period}, with the lists that are on now.`}
      />
      <Section padded>
        <SplitBar parts={present} />
        <Legend parts={present} />
      </Section>
    </>
  );
}

export function ProtectionReportScreen() {
  const scope = useScope();
  const answer = useAnswer(['protectionReport', scope], (_, app) => protectionReport(app, scope));
  const coverage = answer.data;
  return (
    <CoverageScreen title="Protection Report" answer={answer} missed={coverage?.missed}>
      {coverage && <Summary coverage={coverage} scope={scope} />}
      {coverage && <ListCoverage coverage={coverage} />}
    </CoverageScreen>
  );
}
