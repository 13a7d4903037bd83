import { createContext, use, type ComponentType } from 'react';

/** Places where an entry point may add content of its own. */
export interface AppSlots {
  /** Above every screen. */
  Banner?: ComponentType;
  /** With the sign-in form. */
  SignInAside?: ComponentType;
}

export const AppSlotsContext = createContext<AppSlots>({});

export const useAppSlots = () => use(AppSlotsContext);
