import { createContext } from 'react';

/** Provides `{ scrollViewRef, scrollToView(view) }` for the nearest ScrollContent or Sheet. */
export const ScrollContext = createContext(null);
