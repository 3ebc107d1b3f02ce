@font-face {
  font-family: 'Inter-Regular';
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../assets/fonts/JetBrainsMono-Regular.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

.preview-notice {
  margin: auto;
  padding: 24px;
  font: 15px/20px 'Inter-Regular';
  text-align: center;
}

/*
 * The web stack hides a covered screen with `display: none`, while a device keeps its layout.
 * Without a layout, a covered list would report an empty viewport.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The Tab key would otherwise reach the controls of a detail that another one covers. */
[aria-hidden='true'][style*='opacity: 0;'] {
  visibility: hidden;
}

/* The box around a field shows the focus, as on a device. */
input:focus,
textarea:focus {
  outline: none;
}
