import { createContext } from 'react';

/** Provides `{ setModal(id, modal), removeModal(id) }` for the nearest ModalHost. */
export const ModalHostContext = createContext(null);
