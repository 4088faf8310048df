import { createContext } from 'react';

/** The height of the footer that covers the content above the keyboard. Null if the content shrinks instead. */
export const FooterOverlapContext = createContext<number | null>(null);
