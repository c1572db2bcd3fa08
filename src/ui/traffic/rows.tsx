import { type Destination, destinationLabel } from '../../history/destination';
import type { SharedDestination } from '../../history/queries/destinations';
import { countOf } from '../../model/quantities';
import { appNameOf } from '../../policy/apps';
import { Avatar } from '../kit/avatar';
import { CategoryChip } from '../kit/chip';
import { Row, type RowProps } from '../kit/row';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { describeCounts, facts } from './words';

export const destinationKey = ({ destination }: Destination): string => destination;

export const useAppName = (appId: string): string =>
  useAppState(({ setup }) => appNameOf(setup, appId));

/** A row that names an app and leads to it. */
export function AppRow({ appId, ...row }: { appId: string } & Omit<RowProps, 'title'>) {
  const stack = useStack();
  const name = useAppName(appId);
  return (
    <Row
      title={name}
      leading={<Avatar name={name} />}
      onPress={() => stack.navigate('AppDetail', { appId })}
      {...row}
    />
  );
}

interface DestinationRowProps extends Pick<RowProps, 'onPress'> {
  destination: SharedDestination;
}

/** A destination, with what all apps together did there. */
export function DestinationRow({ destination, onPress }: DestinationRowProps) {
  return (
    <Row
      title={destinationLabel(destination)}
      subtitle={facts(countOf(destination.appCount, 'app'), describeCounts(destination))}
      onPress={onPress}
    >
      <CategoryChip category={destination.category} />
    </Row>
  );
}
