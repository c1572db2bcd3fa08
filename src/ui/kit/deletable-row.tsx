import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { deepShade } from '../theme';
import { IconButton } from './button';
import { Row, type RowProps } from './row';
import { Text } from './text';
import { Touchable } from './touchable';

type DeletableRowProps = RowProps & { onDelete(): void };

/** A row that is deleted by a swipe, or by a button for those who cannot swipe. */
export function DeletableRow(props: DeletableRowProps) {
  // Lists recycle their cells, and the next row must not inherit an open swipe.
  return <SwipeableRow key={props.title} {...props} />;
}

function SwipeableRow({ onDelete, accessory, onPress, ...row }: DeletableRowProps) {
  const [swiped, setSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      renderRightActions={(_progress, _offset, { close }) => (
        <View style={styles.behind}>
          {swiped && (
            <Touchable
              style={styles.delete}
              onPress={() => {
                close();
                onDelete();
              }}
            >
              <Text color="onSolid" maxFontSizeMultiplier={1.3}>
                Delete
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      <Row
        {...row}
        onPress={swiped ? undefined : onPress}
        accessory={
          <>
            {accessory}
            <View style={styles.button}>
              <IconButton
                label={`Delete ${row.title}`}
                icon={CircleMinus}
                tone="red"
                disabled={swiped}
                onPress={onDelete}
              />
            </View>
          </>
        }
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: 88 },
  delete: { flex: 1, backgroundColor: deepShade('red') },
  button: { marginLeft: -6, marginRight: -10 },
});
