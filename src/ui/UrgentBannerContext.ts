import { createContext, type ReactNode } from 'react';

/** An element that every screen and every sheet shows above its content. */
export const UrgentBannerContext = createContext<ReactNode>(null);
