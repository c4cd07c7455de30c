import { createContext } from 'react';

/** Provides `scrollToView(view)` for the nearest ScrollContent. */
export const ScrollContext = createContext(null);
