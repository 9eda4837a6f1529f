@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

:root {
  color-scheme: light dark;
}

#app,
.other-app,
.system-backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}

/* Above the app's modals, which react-native-web puts at 9999. */
#system {
  position: relative;
  z-index: 10000;
}

.other-app canvas,
.camera-view,
.video-view {
  position: absolute;
  width: 100%;
  height: 100%;
  background: black;
  object-fit: contain;
  pointer-events: none;
}

.system-backdrop {
  align-items: center;
  justify-content: center;
  background: #0009;
}

.system-dialog {
  display: grid;
  width: min(300px, 85vw);
  overflow: hidden;
  border-radius: 20px;
  background: Canvas;
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-align: center;

  h2 {
    margin: 20px 20px 0;
    font-size: 17px;
  }

  p {
    margin: 8px 20px 20px;
  }

  button {
    height: 48px;
    border: 0;
    border-top: 1px solid #8885;
    background: none;
    color: LinkText;
    font: inherit;
    cursor: pointer;
  }
}
