import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { GroupedList, type GroupedListRef, type ListProps } from './grouped-list';
import { type ChromeProps, useScreenChrome } from './screen-chrome';

/** A screen of the navigator for a list that can be long. */
export function ListScreen<Item>({
  title,
  actions,
  header,
  ...list
}: Omit<ChromeProps, 'besideTitle'> & ListProps<Item>) {
  const { top, scrollProps, paddingTop } = useScreenChrome({ title, actions });
  const view = useRef<GroupedListRef<Item>>(null);
  useScrollToTop(view);
  return (
    <GroupedList
      ref={view}
      {...list}
      {...scrollProps}
      paddingTop={paddingTop}
      header={
        <>
          {top}
          {header}
        </>
      }
    />
  );
}
