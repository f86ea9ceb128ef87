// Each weight is imported from its own directory, because a package index bundles every weight.
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Nunito_300Light } from '@expo-google-fonts/nunito/300Light';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

/** The argument of `useFonts`. Each key is a `fontFamily`. */
export const FONT_SOURCES = {
  Fraunces_400Regular,
  Fraunces_500Medium,
  Nunito_300Light,
  Nunito_500Medium,
  Nunito_700Bold,
  Nunito_800ExtraBold,
};
