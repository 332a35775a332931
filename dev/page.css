html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: light-dark(#dfe5e7, #05090b);
  font:
    14px system-ui,
    sans-serif;
}

#root {
  display: flex;
  overflow: hidden;
}

/* As on a phone, an inactive screen keeps its size. Without one, its virtualized list would render every row. */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.page-message {
  margin: auto;
  padding: 24px;
  text-align: center;
}

#dev-controls details {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: 50%;
  translate: -50%;
  box-sizing: border-box;
  max-height: 100%;
  overflow-y: auto;
  border-radius: 0 0 8px 8px;
  background: Canvas;
}

#dev-controls details[open] {
  width: 300px;
  padding: 8px 12px 12px;
  box-shadow: 0 2px 16px #0004;
}

/* On a narrow window the closed panel is a thin handle above the app's header. */
#dev-controls details:not([open]) summary {
  width: 64px;
  height: 6px;
  overflow: hidden;
  background: GrayText;
  font-size: 0;
}

#dev-controls summary {
  cursor: pointer;
  font-weight: 600;
}

#dev-controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 10px 0 0;
  border: 1px solid #8886;
  border-radius: 8px;
}

#dev-controls :is(label, output) {
  flex-basis: 100%;
}

#dev-controls button {
  padding: 5px 8px;
}

@media (min-width: 760px) {
  html {
    display: grid;
    align-items: center;
  }

  /* The transform makes the body contain fixed-position elements, so that modals stay inside the phone frame. */
  body {
    width: 360px;
    height: min(740px, 100vh);
    margin-left: calc(50vw - 346px) !important;
    box-shadow: 0 4px 32px #0004;
    transform: translateZ(0);
  }

  /* A phone reports touches relative to the app. A browser reports them relative to the page, so the frame's offset is taken off. */
  [data-testid='tap-shield'] {
    translate: calc(346px - 50vw) min(370px - 50vh, 0px);
  }

  #dev-controls details {
    left: calc(100% + 32px);
    translate: none;
    border-radius: 8px;
  }
}
