import { useState } from 'react';
import { countOf } from '../../../model/quantities';
import { DeletableRow } from '../../kit/deletable-row';
import { MultiPickerSheet } from '../../kit/picker';
import { Row } from '../../kit/row';
import { Section } from '../../kit/section';
import { useAppState } from '../../shell/app-context';
import { appLook, useAppOptions } from './app-options';
import { nameApps } from './words';

const MOST_LISTED = 6;

interface AppsProps {
  title: string;
  appIds: readonly string[];
  onChange(appIds: string[]): void;
}

function AppsSheet({ appIds, ...sheet }: AppsProps & { onClose(): void }) {
  return <MultiPickerSheet {...sheet} options={useAppOptions(appIds)} values={appIds} />;
}

export function ChooseAppsRow(apps: AppsProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row kind="action" title="Choose apps" onPress={() => setOpen(true)} />
      {open && <AppsSheet {...apps} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AppsSection({
  footer,
  sheetTitle,
  ...apps
}: AppsProps & { footer: string; sheetTitle?: string }) {
  const { title, appIds, onChange } = apps;
  const setup = useAppState((state) => state.setup);
  return (
    <Section title={title} footer={footer}>
      {appIds.length > MOST_LISTED ? (
        <Row title={countOf(appIds.length, 'app')} subtitle={nameApps(setup, appIds)} />
      ) : (
        appIds.map((appId) => (
          <DeletableRow
            key={appId}
            {...appLook(setup, appId)}
            onDelete={() => onChange(appIds.filter((other) => other !== appId))}
          />
        ))
      )}
      <ChooseAppsRow {...apps} title={sheetTitle ?? title} />
    </Section>
  );
}
