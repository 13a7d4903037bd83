import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { bundledFonts } from './constants/typography';
import { AppProviders } from './context/AppProviders';
import { AppSlotsContext, type AppSlots } from './context/AppSlots';
import type { Device } from './device/Device';
import { AppFrame } from './navigation/AppFrame';

const FONTS = { ...bundledFonts, ...Ionicons.font };

/** The root component, for an entry point to register. */
export function createApp(device: Device, slots: AppSlots = {}) {
  void preventAutoHideAsync();

  return function App() {
    // Storage is read while the fonts load. If they fail, the system's face stands in.
    const [fontsLoaded, fontFailure] = useFonts(FONTS);
    return (
      <AppProviders device={device}>
        <AppSlotsContext value={slots}>
          {(fontsLoaded || fontFailure) && <AppFrame />}
        </AppSlotsContext>
      </AppProviders>
    );
  };
}
