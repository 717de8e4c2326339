import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import tokens from '@vialo/design-tokens/tokens.json';
import { useFonts } from 'expo-font';

/** Returns true once loading has settled. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [tokens.fonts.regular]: require('../../../../assets/fonts/Inter-Regular.ttf'),
    [tokens.fonts.semibold]: require('../../../../assets/fonts/Inter-SemiBold.ttf'),
    [tokens.fonts.bold]: require('../../../../assets/fonts/Inter-Bold.ttf'),
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
