import { useMemo } from 'react';
import { addUp } from '../../app/monitor/add-up';
import { LOCAL_PLACE, type Place } from '../../history/destination';
import { placeDestinations } from '../../history/queries/destinations';
import { countOf } from '../../model/quantities';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import type { ScreenProps } from '../navigation/routes';
import { useAnswer } from '../shell/answers';
import { NoTraffic } from '../traffic/no-traffic';
import { usePeriod } from '../traffic/range';
import { DestinationRow, destinationKey } from '../traffic/rows';
import { useSteadyOrder } from '../traffic/steady-order';
import { describeCounts } from '../traffic/words';
import { isCountry, PlaceIcon, placeNameOf } from './places';

function explanationOf(place: Place): string {
  if (isCountry(place)) return 'The servers are here. The companies behind them may be elsewhere.';
  return place === LOCAL_PLACE
    ? 'These are private addresses, such as a router, a printer or a TV.'
    : 'These had no address, or one that is in no country’s range. A blocked connection often ends before it has one.';
}

export function PlaceScreen({ route, navigation }: ScreenProps<'Place'>) {
  const { place, scope } = route.params;
  const period = usePeriod(scope);
  const answer = useAnswer(['place', place, scope], (history) =>
    placeDestinations(history, scope, place),
  );
  const { items, sortButton } = useSteadyOrder(answer.data, destinationKey, answer);
  const openCompany = (companyId: string | null) =>
    companyId === null ? undefined : () => navigation.navigate('CompanyDetail', { companyId });
  const sections = useMemo(() => [{ items, footer: explanationOf(place) }], [items, place]);
  return (
    <ListScreen
      title={placeNameOf(place)}
      actions={sortButton}
      header={
        items.length > 0 && (
          <Headline
            title={`Your apps contacted ${countOf(items.length, 'domain')} here ${period}`}
            detail={describeCounts(addUp(items))}
            leading={<PlaceIcon place={place} size={56} />}
          />
        )
      }
      sections={sections}
      keyOf={destinationKey}
      renderItem={(destination) => (
        <DestinationRow destination={destination} onPress={openCompany(destination.companyId)} />
      )}
      empty={<NoTraffic scope={scope} answer={answer} />}
    />
  );
}
