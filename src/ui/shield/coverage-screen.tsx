import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { standingDecision } from '../../app/grades';
import { lookUp } from '../../catalog/companies';
import type { ContactedHost } from '../../insights/coverage';
import { countOf } from '../../model/quantities';
import { addDomainBlock, removeDomainBlock } from '../../policy/edits/domains';
import { SmallButton } from '../kit/button';
import { CATEGORY_NAMES } from '../kit/categories';
import { Chip } from '../kit/chip';
import { ListScreen } from '../kit/list-screen';
import { Row } from '../kit/row';
import { ErrorState, LoadingState } from '../kit/states';
import { useEdit } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';
import { useSteadyOrder } from '../traffic/steady-order';
import { facts } from '../traffic/words';
import { useBlockWarning } from './use-block-warning';

/** No app has this id, so only the rules for all apps answer for it. */
const ANY_APP = '';

function MissedRow({ host, category, contacts }: ContactedHost) {
  const { clock } = useApp().ports;
  const edit = useEdit();
  const mayBlock = useBlockWarning();
  const decision = useAppState((state) => standingDecision(state, ANY_APP, host));
  const subtitle = facts(
    lookUp(host)?.company.name,
    category !== 'unknown' && CATEGORY_NAMES[category],
    countOf(contacts, 'contact'),
  );
  if (decision?.action === 'block') {
    return (
      <Row dense title={host} subtitle={subtitle} badge={<Chip label="Blocked" tone="red" />} />
    );
  }
  async function block() {
    if (!(await mayBlock([host]))) return;
    const add = addDomainBlock(host, 'everywhere', clock.now());
    // It takes the place of a block for mobile networks only.
    await edit((setup) => add(removeDomainBlock(host)(setup)), `Blocked ${host} everywhere`);
  }
  return (
    <Row
      dense
      title={host}
      subtitle={subtitle}
      accessory={<SmallButton label="Block" spokenLabel={`Block ${host}`} onPress={block} />}
    />
  );
}

const hostOf = ({ host }: ContactedHost) => host;

interface CoverageScreenProps {
  title: string;
  answer: UseQueryResult<unknown>;
  missed?: ContactedHost[];
  children: ReactNode;
}

/** A report that ends with the trackers that no enabled list caught. */
export function CoverageScreen({ title, answer, missed, children }: CoverageScreenProps) {
  const { items, sortButton } = useSteadyOrder(missed, hostOf, answer);
  const sections = useMemo(() => [{ title: 'Not caught by your lists', items }], [items]);
  return (
    <ListScreen
      title={title}
      actions={sortButton}
      header={
        <>
          {answer.isPending && <LoadingState />}
          {answer.error && <ErrorState error={answer.error} onRetry={answer.refetch} />}
          {children}
        </>
      }
      sections={sections}
      keyOf={hostOf}
      renderItem={(tracker) => <MissedRow {...tracker} />}
    />
  );
}
