html {
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

.scroller {
  position: fixed;
  inset: 0;
  overflow: auto;
  overscroll-behavior: contain;
  touch-action: pan-x pan-y;
}

.pages {
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  padding: 16px;
}

.page {
  position: relative;
  background: #fff;
  box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
}

canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  /* Not a hit-test target: no image menu, and replacing it does not cancel a touch. */
  pointer-events: none;
}

@media print {
  body {
    display: none;
  }
}
