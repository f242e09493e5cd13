import balooMedium from '@expo-google-fonts/baloo-bhaijaan-2/500Medium/BalooBhaijaan2_500Medium.ttf';
import balooBold from '@expo-google-fonts/baloo-bhaijaan-2/700Bold/BalooBhaijaan2_700Bold.ttf';
import quicksandMedium from '@expo-google-fonts/quicksand/500Medium/Quicksand_500Medium.ttf';
import quicksandBold from '@expo-google-fonts/quicksand/700Bold/Quicksand_700Bold.ttf';

export const fontFiles = {
  'Quicksand-Medium': quicksandMedium,
  'Quicksand-Bold': quicksandBold,
  'Baloo-Medium': balooMedium,
  'Baloo-Bold': balooBold,
};
