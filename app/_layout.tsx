export { RootLayout as default } from '@/features/navigation/RootLayout';

/** Puts the tabs under a screen that a link opens, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
