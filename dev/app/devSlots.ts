import type { AppSlots } from '../../src/context/AppSlots';
import { NothingKeptBanner } from './NothingKeptBanner';
import { SampleSignIn } from './SampleSignIn';

export const devSlots: AppSlots = {
  SignInAside: SampleSignIn,
  Banner: process.env.EXPO_PUBLIC_STORE === 'memory' ? NothingKeptBanner : undefined,
};
