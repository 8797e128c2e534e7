import BootSplash from 'react-native-bootsplash';

export function hideSplashScreen(): void {
  BootSplash.hide({ fade: true });
}
