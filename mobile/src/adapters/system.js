import { Appearance, BackHandler, Linking, Platform, Share } from 'react-native';

export const system = {
  /** Android's back button calls only the latest `listener`. Returns a function that removes it. */
  addBackListener(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),

  /** Applies `theme` to native views, such as the keyboard and the pickers. */
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),

  // Android ignores `url`, so there the link is part of `message`.
  shareLink: ({ message, url }) =>
    Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` }),
};
