import { createContext } from 'react';

import type { ScrollIntoView } from '../../../hooks/useScrollIntoView';

/** ResultLayout provides it to its children. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);
ScrollIntoViewContext.displayName = 'ScrollIntoViewContext';
