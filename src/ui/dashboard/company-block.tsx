import Ban from 'lucide-react-native/icons/ban';
import { useMemo } from 'react';
import { canFilter } from '../../app/filter-health';
import { exceptionsTo, neededHostsOf } from '../../app/monitor/company-block';
import { nameSome } from '../../model/quantities';
import { appNameOf } from '../../policy/apps';
import { blockCompany, unblockCompany } from '../../policy/edits/domains';
import { Button } from '../kit/button';
import { useConfirm } from '../kit/confirm';
import { Notice } from '../kit/notice';
import { useAttempt, useEdit } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { companyNameOf } from '../traffic/words';

interface CompanyProps {
  companyId: string;
}

export const useCompanyBlock = (companyId: string) =>
  useAppState(({ setup }) => setup.companyBlocks.find((block) => block.companyId === companyId));

function BlockAllButton({ companyId }: CompanyProps) {
  const app = useApp();
  const canBlock = useAppState(canFilter);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const edit = useEdit();
  const name = companyNameOf(companyId);

  async function blockAll() {
    const needed = await neededHostsOf(app, companyId);
    const sparesNeeded =
      needed.length > 0 &&
      (await confirm({
        title: `Block all of ${name}?`,
        message: `Apps need ${nameSome(needed)}, and may stop working if you block everything.`,
        actions: [
          { label: 'Spare needed domains', value: true },
          { label: 'Block everything', value: false, destructive: true },
        ],
      }));
    if (sparesNeeded === null) return;
    await edit(blockCompany({ companyId, sparesNeeded }), `Blocked ${name}`);
  }
  return (
    <Button
      label="Block all"
      icon={Ban}
      variant="tinted"
      destructive
      disabled={!canBlock}
      onPress={() => attempt(blockAll)}
    />
  );
}

function Exceptions({ companyId }: CompanyProps) {
  const setup = useAppState((state) => state.setup);
  const { domains, appIds } = useMemo(() => exceptionsTo(setup, companyId), [setup, companyId]);
  const apps = appIds.map((appId) => appNameOf(setup, appId));
  const reasons = [
    domains.length > 0 && `Your allowlist covers ${nameSome(domains)}, and beats every block.`,
    apps.length > 0 && `You allowed some of its domains for ${nameSome(apps)}.`,
  ].filter(Boolean);
  if (reasons.length === 0) return null;
  return <Notice kind="warning" title="Some of it gets through" message={reasons.join(' ')} />;
}

/** "Block all", or the block that stands and the way to lift it. */
export function CompanyBlockControl({ companyId }: CompanyProps) {
  const block = useCompanyBlock(companyId);
  const edit = useEdit();
  const name = companyNameOf(companyId);
  if (!block) return <BlockAllButton companyId={companyId} />;
  return (
    <>
      <Notice
        kind="success"
        icon={Ban}
        title={`${name} is blocked`}
        message={
          block.sparesNeeded
            ? 'This covers all its known domains, except those that an app needs.'
            : 'This covers all its known domains, also those not contacted yet.'
        }
        action={{
          label: 'Unblock',
          onPress: () => edit(unblockCompany(companyId), `Unblocked ${name}`),
        }}
      />
      <Exceptions companyId={companyId} />
    </>
  );
}
