import { useTransition } from 'react';
import { type CsvTable, shareCsv } from '../../app/files/csv';
import { LIVE, type Scope } from '../../history/scope';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { useAttempt } from '../shell/actions';
import { useApp } from '../shell/app-context';

export function CsvSection({ scope }: { scope: Scope }) {
  const app = useApp();
  const attempt = useAttempt();
  const [isSharing, startSharing] = useTransition();
  const share = (table: CsvTable) =>
    startSharing(async () => void (await attempt(() => shareCsv(app, scope, table))));
  const rowOf = (table: CsvTable, title: string) => (
    <Row kind="action" title={title} disabled={isSharing} onPress={() => share(table)} />
  );
  return (
    <Section
      title="Export as CSV"
      footer="The file shows what your apps do, and goes only where you send it."
    >
      {rowOf('domain', 'Export contacts by domain')}
      {scope.source === LIVE && rowOf('app', 'Export daily data by app')}
      {scope.source === LIVE && rowOf('network', 'Export daily data by network')}
    </Section>
  );
}
