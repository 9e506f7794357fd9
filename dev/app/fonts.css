@font-face {
  font-family: 'Bitter-Bold';
  font-weight: 100 900;
  src: url('@expo-google-fonts/bitter/700Bold/Bitter_700Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Inter takes a name from react-native-web's system font stack. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

/* The family that the SystemFonts stand-in names, for annotation labels. */
@font-face {
  font-family: 'Inter';
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}
