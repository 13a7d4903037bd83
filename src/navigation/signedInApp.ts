// The root of the web build's lazy chunk. Import it only as a type or through `loadSignedInApp`.
// Keep to one such root: Expo loads the modules that two lazy chunks share with the entry chunk.

export { LanguageSync } from '../components/settings/profile/LanguageSync';
export { RefusalPrompt } from '../components/sync/RefusalPrompt';
export { CreateCompanyScreen } from '../screens/auth/CreateCompanyScreen';
export { LabelsScreen } from '../screens/labels/LabelsScreen';
export { WizardScreen } from '../screens/pickup/WizardScreen';
export { SyncScreen } from '../screens/sync/SyncScreen';
export { ReopenInterrupted } from './ReopenInterrupted';
export { RoleTabs } from './RoleTabs';
