export { SignedInNavigator as default } from '@/navigation/SignedInNavigator';

/** Puts the tabs under a screen that a link opened, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
