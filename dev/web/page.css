@font-face {
  font-family: 'Fraunces-Bold';
  src: url('../../assets/fonts/Fraunces-Bold.ttf');
}
@font-face {
  font-family: 'Fraunces-ExtraBold';
  src: url('../../assets/fonts/Fraunces-ExtraBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../../assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../../assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A covered screen keeps its size, as on a phone, so that its lists keep their place. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A tab that is not in front. */
div[style*='z-index: -1'] > div[aria-hidden='true'] {
  visibility: hidden;
}

/* Letters are spaced as on a phone, not snapped to a desktop's pixels. */
* {
  text-rendering: geometricPrecision;
}
