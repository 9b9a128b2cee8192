import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_400Regular_Italic } from '@expo-google-fonts/nunito/400Regular_Italic';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';

export const FONT_ASSETS = {
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_600SemiBold,
  Nunito_400Regular,
  Nunito_400Regular_Italic,
  Nunito_700Bold,
  PlayfairDisplay_600SemiBold,
};
