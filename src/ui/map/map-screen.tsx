import { useMemo } from 'react';
import { addUp } from '../../app/monitor/add-up';
import { listPlaces, type PlaceTotal } from '../../history/queries/places';
import { LIVE, type Scope } from '../../history/scope';
import { countOf } from '../../model/quantities';
import { Headline } from '../kit/headline';
import { ListScreen } from '../kit/list-screen';
import { Section } from '../kit/section';
import { useAnswer } from '../shell/answers';
import { useScope } from '../shell/app-context';
import { NoTraffic, useAwaitsReport } from '../traffic/no-traffic';
import { RangePicker, usePeriod, useRange } from '../traffic/range';
import { useSteadyOrder } from '../traffic/steady-order';
import { describeCounts } from '../traffic/words';
import { HomeCountryRow } from './home-country';
import { isCountry } from './places';
import { PlaceRow, placeKey, TrafficMap } from './traffic-map';

const isOnMap = ({ place }: PlaceTotal) => isCountry(place);

function Lead({ places, scope }: { places: PlaceTotal[]; scope: Scope }) {
  const period = usePeriod(scope);
  const countries = places.filter(isOnMap).length;
  if (countries === 0 && scope.source !== LIVE) {
    return (
      <Headline
        title="This report shows no countries"
        detail="It names domains but not their addresses, and nothing is looked up online."
      />
    );
  }
  return (
    <Headline
      title={`Your apps contacted ${countOf(countries, 'country', 'countries')} ${period}`}
      detail={describeCounts(addUp(places))}
    />
  );
}

export function MapScreen() {
  const [days, setDays] = useRange();
  const scope = useScope(days);
  const answer = useAnswer(['places', scope], (history) => listPlaces(history, scope));
  const { items: places, sortButton } = useSteadyOrder(answer.data, placeKey, answer);
  const sections = useMemo(
    () => [
      { title: 'Countries', items: places.filter(isOnMap) },
      { title: 'Not on the map', items: places.filter((total) => !isOnMap(total)) },
    ],
    [places],
  );
  const awaitsReport = useAwaitsReport();
  return (
    <ListScreen
      title="Map"
      actions={sortButton}
      header={
        !awaitsReport && (
          <>
            {scope.source === LIVE && <RangePicker days={days} onChange={setDays} />}
            {places.length > 0 && <Lead places={places} scope={scope} />}
            <Section>
              <TrafficMap places={places} scope={scope} />
            </Section>
          </>
        )
      }
      sections={sections}
      keyOf={placeKey}
      renderItem={(total) => <PlaceRow total={total} scope={scope} />}
      empty={<NoTraffic needsFilter scope={scope} answer={answer} />}
      footer={
        !awaitsReport && (
          <Section footer="Arcs start here. Countries come from a table inside the app, and your location is never used.">
            <HomeCountryRow />
          </Section>
        )
      }
    />
  );
}
