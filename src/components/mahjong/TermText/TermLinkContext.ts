import { createContext } from 'react';

import type { TermId } from '../../../data/terms';

/** Holds the function that opens a term's explanation. TermSheetProvider provides it. */
export const TermLinkContext = createContext<((termId: TermId) => void) | null>(null);
TermLinkContext.displayName = 'TermLinkContext';
