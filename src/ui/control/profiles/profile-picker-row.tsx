import { IconTile } from '../../kit/avatar';
import { PickerRow } from '../../kit/picker';
import type { RowProps } from '../../kit/row';
import { usePaid } from '../../shell/paid';
import { useProfiles } from './use-profiles';

interface ProfilePickerRowProps extends Pick<RowProps, 'title' | 'icon' | 'tone'> {
  value: string | null;
  onChange(profileId: string | null): void;
  /** The name of the choice of no profile, where there is one. */
  none?: string;
}

/** A paused profile leads to Upgrade instead. */
export function ProfilePickerRow({ none, onChange, ...row }: ProfilePickerRowProps) {
  const profiles = useProfiles();
  const { offerUpgrade } = usePaid('profiles');
  const options = profiles.map(({ id, name, summary, look, isPaused }) => ({
    value: id,
    label: isPaused ? `${name} (paused)` : name,
    detail: summary,
    leading: <IconTile {...look} />,
  }));
  return (
    <PickerRow<string | null>
      {...row}
      options={none ? [{ value: null, label: none }, ...options] : options}
      onChange={(chosen) =>
        profiles.some(({ id, isPaused }) => isPaused && id === chosen)
          ? offerUpgrade()
          : onChange(chosen)
      }
    />
  );
}
