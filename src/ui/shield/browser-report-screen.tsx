import Radar from 'lucide-react-native/icons/radar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { type BrowserReport, browserReports } from '../../app/shield/reports';
import { LIVE, type Scope } from '../../history/scope';
import { percentOf } from '../../insights/coverage';
import { countOf } from '../../model/quantities';
import { Avatar } from '../kit/avatar';
import { ProgressBar } from '../kit/bars';
import { Headline } from '../kit/headline';
import { PickerRow } from '../kit/picker';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Segmented } from '../kit/segmented';
import { StatTile, StatTiles } from '../kit/stats';
import { useAnswer } from '../shell/answers';
import { useScope } from '../shell/app-context';
import { usePeriod } from '../traffic/range';
import { facts } from '../traffic/words';
import { CoverageScreen } from './coverage-screen';
import { ListCoverage, NO_VALUE } from './list-coverage';
import { NotMeasured } from './not-measured';
import { SafariRow } from './safari-row';

const MOST_SEGMENTS = 3;
/** Below this many contacts, one page can decide a browser's figure. */
const SMALL_SAMPLE = 100;

const rateOf = ({ coverage, contacts }: BrowserReport) =>
  percentOf(coverage.trackerContacts, contacts) ?? 0;

interface ChooserProps {
  browsers: BrowserReport[];
  value: string;
  onChange(id: string): void;
}

function Chooser({ browsers, ...choice }: ChooserProps) {
  const options = browsers
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
  if (options.length === 1) return null;
  if (options.length <= MOST_SEGMENTS) {
    return <Segmented label="Browser" options={options} {...choice} />;
  }
  return (
    <Section>
      <PickerRow title="Browser" options={options} {...choice} />
    </Section>
  );
}

function Summary({ browser, scope }: { browser: BrowserReport; scope: Scope }) {
  const period = usePeriod(scope);
  const { name, contacts, coverage, wasHelped } = browser;
  const percent = percentOf(coverage.caught, coverage.trackerContacts);
  const help = wasHelped ? ' What the Safari blocker stopped is not counted.' : '';
  return (
    <>
      {percent === null ? (
        <NotMeasured advice={`Browse in ${name} as usual, then look again.`} />
      ) : (
        <Headline
          title={`${name} made ${countOf(coverage.trackerContacts, 'tracker contact')}`}
          detail={`Out of ${countOf(contacts, 'contact')} ${period}.${help}`}
        />
      )}
      <StatTiles>
        <StatTile
          icon={Radar}
          tone="orange"
          label="Trackers"
          value={percent === null ? NO_VALUE : String(rateOf(browser))}
          detail="per 100 contacts"
        />
        <StatTile
          icon={ShieldCheck}
          tone="green"
          label={scope.source === LIVE ? 'Caught' : 'Would be caught'}
          value={percent === null ? NO_VALUE : `${percent}%`}
          detail="by your lists"
        />
      </StatTiles>
    </>
  );
}

function Comparison({ browsers }: { browsers: BrowserReport[] }) {
  const used = browsers
    .filter(({ contacts }) => contacts > 0)
    .sort((a, b) => rateOf(a) - rateOf(b));
  if (used.length < 2) return null;
  return (
    <Section
      title="Trackers per 100 contacts"
      footer="Lower is better: what a browser stops by itself is never counted. The sites that you open in each matter too."
    >
      {used.map((browser) => (
        <Row
          key={browser.id}
          leading={<Avatar name={browser.name} />}
          title={browser.name}
          value={String(rateOf(browser))}
          subtitle={facts(
            countOf(browser.contacts, 'contact'),
            browser.contacts < SMALL_SAMPLE && 'small sample',
            browser.wasHelped && 'helped by the Safari blocker',
          )}
        >
          <ProgressBar
            label={`${browser.name} trackers per 100 contacts`}
            fraction={rateOf(browser) / 100}
            tone="orange"
          />
        </Row>
      ))}
    </Section>
  );
}

export function BrowserReportScreen() {
  const scope = useScope();
  const answer = useAnswer(['browserReports', scope], (_, app) => browserReports(app, scope));
  const browsers = answer.data ?? [];
  const [chosen, choose] = useState<string>();
  const browser = browsers.find(({ id }) => id === chosen) ?? browsers[0];
  // The busiest is chosen once, so that the screen does not jump when another overtakes it.
  if (chosen === undefined && browser?.contacts) choose(browser.id);
  return (
    <CoverageScreen
      key={browser?.id}
      title="Browser Report"
      answer={answer}
      missed={browser?.coverage.missed}
    >
      {browser && (
        <>
          <Chooser browsers={browsers} value={browser.id} onChange={choose} />
          <Summary browser={browser} scope={scope} />
          <ListCoverage coverage={browser.coverage} />
          <Comparison browsers={browsers} />
          <Section footer="It stops trackers and ads inside Safari. Other browsers do not use it.">
            <SafariRow />
          </Section>
        </>
      )}
    </CoverageScreen>
  );
}
