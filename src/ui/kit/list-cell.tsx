import { useFlashListContext } from '@shopify/flash-list';
import { View, type ViewProps } from 'react-native';

/** FlashList throws if a row reports its size just after a quick search has shortened the list. */
export function ListCell({ index, onLayout, ...view }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return (
    <View
      {...view}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
