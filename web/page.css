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

input[type='range'] {
  appearance: none;
  background: center / calc(100% - 20px) 4px no-repeat transparent;
  contain: strict;
  height: 44px;
  margin: 0;
  position: relative;
  touch-action: pan-y;
  width: 100%;
}

input[type='range']::-webkit-slider-thumb {
  appearance: none;
  background: currentColor;
  border-radius: 50%;
  height: 20px;
  width: 20px;
}
