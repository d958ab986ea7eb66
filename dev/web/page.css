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
  /* As on a phone. A tap would otherwise set a caret, whose position is recomputed on every frame. */
  user-select: none;
}

/*
 * A covered screen, and a tab that is not in front. Each keeps its size, as on a phone, so that its
 * lists keep their scroll offset. An inherited property such as `visibility`, or a combinator after
 * `[style]`, would restyle every descendant on each navigation.
 */
div[aria-hidden='true'][style*='display: none'],
div[style='z-index: -1;'] {
  display: flex !important;
  content-visibility: hidden;
}

input:focus,
textarea:focus {
  outline: none;
}

/* Letters are spaced as on a phone, not snapped to a desktop's pixels. */
* {
  text-rendering: geometricPrecision;
}
