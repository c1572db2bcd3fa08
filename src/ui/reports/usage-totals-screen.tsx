import { useMemo } from 'react';
import { type Usage, usageTotals } from '../../history/queries/usage';
import { countOf, formatBytes, sum } from '../../model/quantities';
import { ProgressBar } from '../kit/bars';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Row } from '../kit/row';
import type { ScreenProps } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { useAppState } from '../shell/app-context';
import { NoTraffic } from '../traffic/no-traffic';
import { usePeriod } from '../traffic/range';
import { AppRow } from '../traffic/rows';
import { useSteadyOrder } from '../traffic/steady-order';
import { BREAKDOWNS } from './breakdowns';

const idOf = ({ id }: Usage) => id;

export function UsageTotalsScreen({ route }: ScreenProps<'UsageTotals'>) {
  const { by, scope } = route.params;
  const { screenTitle, noun, nameOf } = BREAKDOWNS[by];
  const setup = useAppState((state) => state.setup);
  const period = usePeriod(scope);
  const answer = useAnswer(['usage totals', by, scope], (history) =>
    usageTotals(history, scope, by),
  );
  const { items, sortButton } = useSteadyOrder(answer.data, idOf, answer);
  const total = sum(items.map(({ bytes }) => bytes));

  function renderUsage({ id, bytes }: Usage) {
    const row = {
      value: formatBytes(bytes),
      children: <ProgressBar label="Share of all data" fraction={bytes / total} />,
    };
    return by === 'app' ? (
      <AppRow appId={id} {...row} />
    ) : (
      <Row title={nameOf(setup, id)} {...row} />
    );
  }
  const sections = useMemo(() => [{ items }], [items]);
  return (
    <ListScreen
      title={screenTitle}
      actions={sortButton}
      header={
        items.length > 0 && (
          <Headline
            title={`${countOf(items.length, noun)} moved ${formatBytes(total)} ${period}`}
          />
        )
      }
      sections={sections}
      keyOf={idOf}
      renderItem={renderUsage}
      empty={<NoTraffic scope={scope} answer={answer} />}
    />
  );
}
