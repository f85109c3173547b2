import { View } from 'react-native';

export function FakeAdBanner() {
  return <View testID="ad-banner" />;
}
