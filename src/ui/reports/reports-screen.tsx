import { useMemo } from 'react';
import { type UsageReport, usageReportOf } from '../../app/monitor/usage-report';
import { LIVE } from '../../history/scope';
import { countOf, formatBytes } from '../../model/quantities';
import { CsvSection } from '../backup/csv-section';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Notice } from '../kit/notice';
import { Section, SectionFooter } from '../kit/section';
import { PlaceRow, placeKey, TrafficMap } from '../map/traffic-map';
import { useAnswer } from '../shell/answers';
import { useAppState } from '../shell/app-context';
import { NoTraffic } from '../traffic/no-traffic';
import { usePeriod } from '../traffic/range';
import { useSteadyOrder } from '../traffic/steady-order';
import { describeCounts } from '../traffic/words';
import { ReportRangePicker, useReportRange } from './report-range';
import { UsageChart } from './usage-chart';

const WHAT_TOTALS_LACK =
  'Totals by app, network, day and country count the same bytes. They cannot include connections that are still open, traffic while filtering was off, or what iOS keeps from the filter, such as other devices on your hotspot. Your carrier’s figure may be higher.';

function Lead({ report, isWeek }: { report: UsageReport; isWeek: boolean }) {
  const { scope, bytes, contacts, blocked } = report;
  const period = usePeriod(scope);
  const week = useAppState(({ moment }) =>
    scope.toDay === moment.day ? 'this week' : 'that week',
  );
  return (
    <Headline
      title={`Your apps moved ${formatBytes(bytes)} ${isWeek ? week : period}`}
      detail={describeCounts({ contacts, blocked })}
    />
  );
}

function LiveOnlyNotice() {
  if (useAppState(({ source }) => source === LIVE)) return null;
  return (
    <Notice
      title="This is live traffic"
      message="An imported report has neither bytes nor days, so it cannot be charted."
    />
  );
}

function Caveats({ hasTotals }: { hasTotals: boolean }) {
  const skipped = useAppState(({ findings }) => findings.badLogLines);
  return (
    <>
      {skipped > 0 && (
        <Notice
          kind="warning"
          title={`${countOf(skipped, 'line')} of the filter’s log could not be read`}
          message="Skipped lines are in no total."
        />
      )}
      {hasTotals && <SectionFooter text={WHAT_TOTALS_LACK} />}
    </>
  );
}

export function ReportsScreen() {
  const range = useReportRange();
  const { scope, columns } = range;
  const answer = useAnswer(['usage report', scope, columns], (_, app) =>
    usageReportOf(app, scope, columns),
  );
  const report = answer.data;
  const { items: places, sortButton } = useSteadyOrder(report?.places, placeKey, answer);

  const charts = report && places.length > 0 && (
    <>
      <Lead report={report} isWeek={range.week !== null} />
      <UsageChart by="app" report={report} onOpenWeek={range.showWeekOf} />
      <UsageChart by="network" report={report} onOpenWeek={range.showWeekOf} />
      <Section title="Data by country">
        <TrafficMap places={places} scope={scope} />
      </Section>
    </>
  );
  const sections = useMemo(() => [{ items: places }], [places]);
  return (
    <ListScreen
      title="Reports"
      actions={sortButton}
      header={
        <>
          <LiveOnlyNotice />
          <ReportRangePicker {...range} />
          {charts}
        </>
      }
      sections={sections}
      keyOf={placeKey}
      renderItem={(total) => <PlaceRow total={total} scope={scope} />}
      empty={<NoTraffic needsFilter scope={scope} answer={answer} />}
      footer={
        <>
          <Caveats hasTotals={places.length > 0} />
          {charts && <CsvSection scope={scope} />}
        </>
      }
    />
  );
}
