import Check from 'lucide-react-native/icons/check';
import type { ReportImport } from '../../app/files/reports';
import { overview } from '../../history/queries/dashboard';
import type { ImportResult } from '../../history/reports/import';
import { wholeScope } from '../../history/scope';
import { countOf, formatCount } from '../../model/quantities';
import { IconTile } from '../kit/avatar';
import { ProgressBar, SplitBar } from '../kit/bars';
import { Button } from '../kit/button';
import { categoryParts } from '../kit/categories';
import { Chip } from '../kit/chip';
import { Headline } from '../kit/headline';
import { Inline } from '../kit/layout';
import { Notice } from '../kit/notice';
import { Section } from '../kit/section';
import { Text } from '../kit/text';
import { useOpenTab, useStack } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useApp } from '../shell/app-context';
import { datesOf } from './use-reports';

const MOST_NAMED_LINES = 5;

function SkippedLines({ badLines, badLineNumbers }: ImportResult) {
  const named = badLineNumbers.slice(0, MOST_NAMED_LINES).join(', ');
  const more = badLines > MOST_NAMED_LINES ? ' and more' : '';
  return (
    <Notice
      kind="warning"
      title={`${countOf(badLines, 'damaged line')} left out`}
      message={`${badLines === 1 ? 'Line' : 'Lines'} ${named}${more}. All the rest is counted.`}
    />
  );
}

function Imported(result: ImportResult) {
  const { report, isDuplicate, badLines } = result;
  const { clock } = useApp().ports;
  const stack = useStack();
  const openTab = useOpenTab();
  const { data, isPlaceholderData } = useAnswer(['importedTotals', report.id], (history) =>
    overview(history, wholeScope(report.id)),
  );
  const parts = categoryParts(data && !isPlaceholderData ? data.byCategory : {});
  function showDashboard() {
    stack.goBack();
    openTab('Dashboard');
  }
  return (
    <>
      <Section padded>
        <Headline
          leading={<IconTile icon={Check} tone="green" size={44} />}
          title={isDuplicate ? 'Already imported' : 'Report imported'}
          detail={datesOf(report, clock)}
        />
        <Text variant="subhead">
          {countOf(report.contacts, 'contact')} in {countOf(report.records, 'record')}
          {isDuplicate ? '. Nothing was added.' : ', all counted.'}
        </Text>
        <SplitBar parts={parts} />
        <Inline gap="xs">
          {parts.map(({ label, tone, value }) => (
            <Chip key={label} tone={tone} label={`${label} ${formatCount(value)}`} />
          ))}
        </Inline>
        <Button label="See who your apps talk to" onPress={showDashboard} />
      </Section>
      {badLines > 0 && <SkippedLines {...result} />}
    </>
  );
}

export function ImportOutcome({ status }: { status: ReportImport }) {
  switch (status.kind) {
    case 'reading':
      return (
        <Section padded>
          <Headline title={`Importing… ${status.percent}%`} detail={status.name} />
          <ProgressBar label="Import" fraction={status.percent / 100} />
        </Section>
      );
    case 'failed':
      return <Notice kind="error" title="Nothing was imported" message={status.message} />;
    case 'done':
      return <Imported {...status} />;
  }
}
