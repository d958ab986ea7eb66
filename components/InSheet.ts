import { createContext } from 'react';

/** A field in a sheet needs the sheet's own text input, which lifts it above the keyboard. */
export const InSheet = createContext(false);
