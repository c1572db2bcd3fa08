import { useUiPorts } from '../ports';

/** iOS's standard sizes end at 1.35. Its accessibility sizes follow, up to 3.6. */
const LARGEST_STANDARD_SCALE = 1.4;

/** Whether text is so large that what stood side by side has to be stacked. */
export function useIsLargeText(): boolean {
  const { useTextScale } = useUiPorts();
  return useTextScale() > LARGEST_STANDARD_SCALE;
}
