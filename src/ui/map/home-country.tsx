import House from 'lucide-react-native/icons/house';
import { useMemo } from 'react';
import { COUNTRIES, countryByCode } from '../../catalog/countries';
import { setHomeCountry } from '../../policy/edits/home-country';
import { type Option, PickerRow } from '../kit/picker';
import { useEdit } from '../shell/actions';
import { useApp, useAppState } from '../shell/app-context';

const useChosenHome = () => useAppState(({ setup }) => setup.settings.homeCountry);

/** Where the map's arcs start. */
export function useHomeCountry(): string | null {
  const { ports } = useApp();
  return useChosenHome() ?? ports.region();
}

export function HomeCountryRow() {
  const edit = useEdit();
  const region = useApp().ports.region();
  const options = useMemo((): Option<string | null>[] => {
    const regionName = countryByCode(region ?? '')?.name ?? 'None';
    return [
      { value: null, label: regionName, detail: 'Follows this iPhone’s region' },
      ...COUNTRIES.map(({ code, name }) => ({ value: code, label: name })),
    ];
  }, [region]);
  return (
    <PickerRow
      title="Home Country"
      icon={House}
      options={options}
      value={useChosenHome()}
      onChange={(code) => edit(setHomeCountry(code))}
    />
  );
}
