@font-face {
  font-family: Figtree-Regular;
  src: url('../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../../assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Sora-SemiBold;
  src: url('../../assets/fonts/Sora-SemiBold.ttf');
}
@font-face {
  font-family: Sora-Bold;
  src: url('../../assets/fonts/Sora-Bold.ttf');
}
@font-face {
  font-family: SplineSansMono-Medium;
  src: url('../../assets/fonts/SplineSansMono-Medium.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f5f4f0;
  --card: #ffffff;
  --text: #17212b;
  --secondary-text: #5a6571;
  --border: #dfddd6;
  --primary: #17475e;
  --primary-container: #e1ecf1;
  --error: #a53a24;
  --error-container: #f8e6e1;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f171d;
    --card: #19242d;
    --text: #ecf0f2;
    --secondary-text: #9fadb8;
    --border: #2c3a45;
    --primary: #8cc6e0;
    --primary-container: #1e3441;
    --error: #f2a08d;
    --error-container: #3f221d;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--background);
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone's safe area: react-native-safe-area-context measures the padding of this element. */
.framed [style*='safe-area-inset'] {
  padding: 28px 0 12px !important;
}

/* Unlike a phone, a browser scrolls an `overflow: hidden` box to reveal the focused element, which
   displaces a sheet that is still sliding in. This selects the content view of a sheet's AppWindow. */
[aria-modal] > div > div > div {
  overflow: clip !important;
}

/* A phone keeps the layout of a covered screen. In a browser the stack navigator discards it with
   `display: none`, so that going back lays out every row again. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A mouse would select a control's label, or leave a caret in it that each layout must place. */
button,
[role='tab'],
[role='checkbox'] {
  user-select: none;
}
