import { type Destination, destinationLabel } from '../../history/destination';
import type { SharedDestination } from '../../history/queries/destinations';
import { appNameOf } from '../../policy/apps';
import { Avatar } from '../kit/avatar';
import { CategoryChip } from '../kit/chip';
import { Inline } from '../kit/layout';
import { Row, type RowProps } from '../kit/row';
import { Text } from '../kit/text';
import { useStack } from '../navigation/routes';
import { useAppState } from '../shell/app-context';
import { describeCounts } from './words';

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
    <Row title={destinationLabel(destination)} dense onPress={onPress}>
      <Inline>
        <CategoryChip category={destination.category} />
        <Text variant="footnote" color="secondary">
          {describeCounts(destination)}
        </Text>
      </Inline>
    </Row>
  );
}
