import { createContext } from 'react';
import type { Ports } from '../../app/ports';

/** Apart from the app's context, because it is needed before the app has opened. */
export const ReportErrorContext = createContext<Ports['reportError']>(() => {});
