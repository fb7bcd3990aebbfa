import { createContext } from 'react';

/** True while the lock screen covers the app. */
export const IsAppCoveredContext = createContext(false);
