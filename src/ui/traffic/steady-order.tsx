import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import { useCallback, useMemo, useState } from 'react';
import { HeaderButton } from '../kit/button';
import { inOrderOf } from './in-order-of';

/**
 * Holds a live ranking still, so that no row moves from under a thumb. Its figures go on changing
 * and new rows join at the end. It is sorted again on returning to the screen, and by `sortButton`,
 * which is there while the order is out of date.
 */
export function useSteadyOrder<Item>(
  ranked: readonly Item[] | undefined,
  keyOf: (item: Item) => string,
  answer: UseQueryResult<unknown>,
) {
  const [held, setHeld] = useState<readonly string[] | null>(null);
  const sortAgain = useCallback(() => setHeld(null), []);
  useFocusEffect(sortAgain);

  const items = useMemo(() => inOrderOf(held ?? [], ranked ?? [], keyOf), [held, ranked, keyOf]);
  // An answer left from another range or an earlier visit is about to be replaced.
  const isCurrent = answer.isEnabled && !answer.isStale && !answer.isPlaceholderData;
  if (held && answer.isPlaceholderData) sortAgain();
  else if (held ? items.length !== held.length : isCurrent) setHeld(items.map(keyOf));

  const isOutdated = items.some((item, place) => item !== ranked?.[place]);
  const sortButton = isOutdated && (
    <HeaderButton label="Sort again" icon={ArrowDownWideNarrow} onPress={sortAgain} />
  );
  return { items, sortAgain, sortButton };
}
