import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect } from 'react';
import { forgetImportOutcome, openReport, removeReport } from '../../app/files/reports';
import { showSource } from '../../app/files/source';
import { LIVE } from '../../history/scope';
import { countOf } from '../../model/quantities';
import { FREE_RETENTION_DAYS, retentionDaysOf } from '../../policy/tiers';
import { CsvSection } from '../backup/csv-section';
import { Button } from '../kit/button';
import { useConfirm } from '../kit/confirm';
import { DeletableRow } from '../kit/deletable-row';
import { Headline } from '../kit/headline';
import { Screen } from '../kit/screen';
import { Section } from '../kit/section';
import { ErrorState } from '../kit/states';
import type { ScreenProps } from '../navigation/routes';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState, useScope } from '../shell/app-context';
import { ExportSteps } from './export-steps';
import { ImportOutcome } from './import-outcome';
import { useReports } from './use-reports';

function KeptReports() {
  const app = useApp();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const { source, days, isTrial } = useAppState(({ source, setup, tier }) => ({
    source,
    isTrial: tier.kind === 'trial',
    days: retentionDaysOf(setup, tier),
  }));
  const { data: reports = [], error, refetch } = useReports();
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (reports.length === 0) return null;
  const shorter =
    isTrial && days > FREE_RETENTION_DAYS ? `, or ${FREE_RETENTION_DAYS} without Pro` : '';

  async function remove(id: number, period: string) {
    const isSure = await confirm({
      title: 'Delete this report?',
      message: `To see ${period} again, you will need its file.`,
      actions: [{ label: 'Delete report', value: true, destructive: true }],
    });
    if (isSure) await attempt(() => removeReport(app, id));
  }
  return (
    <Section
      title="Reports on this iPhone"
      footer={`Each is kept for ${countOf(days, 'day')} from its import${shorter}.`}
    >
      {reports.map(({ id, period, detail }) => (
        <DeletableRow
          key={id}
          icon={FileText}
          title={period}
          subtitle={detail}
          checked={id === source}
          onPress={() => attempt(() => showSource(app, id))}
          onDelete={() => remove(id, period)}
        />
      ))}
    </Section>
  );
}

export function ImportScreen({ navigation }: ScreenProps<'ImportReport'>) {
  const app = useApp();
  const attempt = useAttempt();
  const scope = useScope();
  const status = useAppState(({ reportImport }) => reportImport);
  useEffect(
    () => navigation.addListener('beforeRemove', () => forgetImportOutcome(app)),
    [navigation, app],
  );

  async function choose() {
    const file = await app.ports.pickFile();
    if (file) await openReport(app, file);
  }
  return (
    <Screen title="Import Report">
      {(status === null || status.kind === 'failed') && (
        <Headline
          title="See who your apps talked to last week"
          detail="Any iPhone can export an App Privacy Report. It is read here and never uploaded. Which page led to a domain is never stored."
        />
      )}
      {status && <ImportOutcome status={status} />}
      <Button
        label="Choose a file"
        icon={FolderOpen}
        variant={status?.kind === 'done' ? 'tinted' : 'filled'}
        disabled={status?.kind === 'reading'}
        onPress={() => attempt(choose)}
      />
      <KeptReports />
      <ExportSteps />
      {scope.source !== LIVE && <CsvSection scope={scope} />}
    </Screen>
  );
}
