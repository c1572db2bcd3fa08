import { useRoute } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';
import { showSource } from '../../app/files/source';
import { canFilter } from '../../app/filter-health';
import { LIVE, type Source } from '../../history/scope';
import { MenuPill } from '../activity/menu-pill';
import { Row } from '../kit/row';
import { Section } from '../kit/section';
import { Sheet } from '../kit/sheet';
import { type Routes, useStack } from '../navigation/routes';
import { useAttempt } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { useReports } from './use-reports';

/** All but the Dashboard, which has the switcher for live traffic too. */
const SCREENS_WITH_TRAFFIC: ReadonlySet<string> = new Set<keyof Routes>([
  'Activity',
  'AppDetail',
  'Apps',
  'BrowserReport',
  'Companies',
  'CompanyDetail',
  'Map',
  'News',
  'Place',
  'ProtectionReport',
]);

function SourceSheet({ onClose }: { onClose(): void }) {
  const app = useApp();
  const stack = useStack();
  const attempt = useAttempt();
  const shown = useAppState(({ source }) => source);
  const offersLive = useAppState(canFilter);
  const { data: reports = [] } = useReports();
  const choiceOf = (source: Source) => ({
    checked: source === shown,
    onPress() {
      onClose();
      attempt(() => showSource(app, source));
    },
  });
  return (
    <Sheet title="Source" onClose={onClose}>
      <Section footer="Each stands by itself: a report is never added to live traffic or to another.">
        {offersLive && <Row icon={Radio} tone="green" title="Live traffic" {...choiceOf(LIVE)} />}
        {reports.map(({ id, period, detail }) => (
          <Row key={id} icon={FileText} title={period} subtitle={detail} {...choiceOf(id)} />
        ))}
      </Section>
      <Section>
        <Row
          title="Import or delete reports"
          onPress={() => {
            onClose();
            stack.navigate('ImportReport');
          }}
        />
      </Section>
    </Sheet>
  );
}

/** Says what the screens show, and changes it. It is absent while the phone has no report. */
export function SourceSwitcher() {
  const source = useAppState((state) => state.source);
  const { data: reports = [] } = useReports();
  const [isOpen, setOpen] = useState(false);
  const isLive = source === LIVE;
  if (isLive && reports.length === 0) return null;
  const period = reports.find(({ id }) => id === source)?.period ?? '';
  return (
    <>
      <MenuPill
        subject="Source"
        icon={isLive ? Radio : FileText}
        label={isLive ? 'Live traffic' : `Report, not live · ${period}`}
        tinted={!isLive}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SourceSheet onClose={() => setOpen(false)} />}
    </>
  );
}

/** For the banner, so that nobody takes a report for live traffic. */
export function ReportLine() {
  const { name } = useRoute();
  const showsReport = useAppState(({ source }) => source !== LIVE);
  return showsReport && SCREENS_WITH_TRAFFIC.has(name) ? <SourceSwitcher /> : null;
}
