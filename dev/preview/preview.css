html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

@font-face {
  font-family: Barlow-Bold;
  font-weight: 100 900;
  src: url("../../assets/fonts/Barlow-Bold.ttf");
}

@font-face {
  font-family: Barlow-Medium;
  font-weight: 100 900;
  src: url("../../assets/fonts/Barlow-Medium.ttf");
}

@font-face {
  font-family: Barlow-Regular;
  font-weight: 100 900;
  src: url("../../assets/fonts/Barlow-Regular.ttf");
}

@font-face {
  font-family: Barlow-SemiBold;
  font-weight: 100 900;
  src: url("../../assets/fonts/Barlow-SemiBold.ttf");
}

@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  font-weight: 100 900;
  src: url("../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf");
}
