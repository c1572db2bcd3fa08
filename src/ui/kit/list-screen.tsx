import { GroupedList, type ListProps } from './grouped-list';
import { type ChromeProps, useScreenChrome } from './screen-chrome';

/** A screen of the navigator for a list that can be long. */
export function ListScreen<Item>({
  title,
  actions,
  header,
  ...list
}: Omit<ChromeProps, 'besideTitle'> & ListProps<Item>) {
  const { top, scrollProps, paddingTop } = useScreenChrome({ title, actions });
  return (
    <GroupedList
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
