@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  background: black;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  user-select: none;
}

#splash {
  inset: 0;
  margin: auto;
  position: fixed;
  width: 160px;
}

/* A fixed box that is no flex item, so that a moving thumb lays out nothing else. */
.track > div {
  contain: strict;
  height: 44px;
  position: relative;
  width: 100%;
  will-change: transform;
}

input[type='range'] {
  appearance: none;
  background: none;
  height: 100%;
  margin: 0;
  outline-offset: -2px;
  touch-action: pan-y;
  width: 100%;
}

/* The track is the thumb's border, stretched to either side, so a drag needs no script. */
input[type='range']::-webkit-slider-thumb {
  appearance: none;
  background: currentColor;
  border-image: linear-gradient(90deg, var(--before) 50%, var(--after) 0) 0 1 / 8px 100vw / 0 100vw;
  border-radius: 50%;
  height: 20px;
  width: 20px;
}
