import { createContext } from 'react';

/** Identifies the item that a recycled list cell shows now. */
export const ItemKeyContext = createContext<string | null>(null);
