/* The page, and the phone's display on it. In a narrow window the display fills the page. */
:root {
  color-scheme: light dark;
  --font: -apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif;
  --desk: light-dark(#e4e4ea, #121214);
  --screen: light-dark(#f2f2f7, #000);
  --card: light-dark(#fff, #1c1c1e);
  --fill: light-dark(#ececf0, #2f2f32);
  --text: light-dark(#000, #fff);
  --secondary: light-dark(#5e5e63, #a0a0a7);
  --tint: light-dark(#0064d6, #4da3ff);
  --tint-soft: light-dark(#e5f1ff, #142a44);
  --display-top: 0px;
  --display-left: 0px;
  --display-width: 100vw;
  --display-height: calc(100dvh - var(--handle-height));
  --display-radius: 0px;
  --handle-height: 24px;
  --sheet-top: 12px;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--desk);
  color: var(--text);
  font-family: var(--font);
  -webkit-font-smoothing: antialiased;
}

/* Sheets and alerts are mounted beside the root, and belong on the same display. */
#root,
body > div:has([aria-modal]) {
  position: fixed;
  top: var(--display-top);
  left: var(--display-left);
  display: flex;
  flex-direction: column;
  width: var(--display-width);
  height: var(--display-height);
  border-radius: var(--display-radius);
  contain: strict;
}

/* Under the `:has` above, these would have each new element restyle the whole page. */
#root,
body > div {
  & :is([dir], input, textarea) {
    /* biome-ignore lint/complexity/noImportantStyles: the tab bar sets its font inline */
    font-family: var(--font) !important;
    letter-spacing: -0.018em;
  }

  /* Dynamic Type. Bars and pictures keep their size, as on the phone. */
  & [dir="auto"]:not([role="tablist"] *, [role="img"] *, [aria-hidden] > *, h1, .stack-header *) {
    zoom: var(--text-scale, 1);
  }

  & :is(input:not([role="switch"]), textarea, [tabindex="0"]:not([role])) {
    outline: none;
  }

  & * {
    scrollbar-width: none;
  }
}

/* A page sheet. */
body > div:has([aria-modal]) {
  background: rgb(0 0 0 / 32%);

  & [aria-modal]:not(:has([data-testid="alert"])) {
    top: var(--sheet-top);
    overflow: hidden;
    border-radius: 18px 18px 0 0;
    background: none;
    box-shadow: 0 0 0 1px light-dark(transparent, #333336);
  }
}

/* A covered screen keeps its layout, but not its place in the tab order. */
[aria-hidden="true"]:has(.stack-header) {
  visibility: hidden;
}

.status-bar,
.home-indicator {
  display: none;
}

.page-message {
  max-width: 300px;
  margin: auto;
  text-align: center;
  line-height: 1.4;

  & h1 {
    font-size: 22px;
  }
}

@media (min-width: 800px) {
  :root {
    --display-width: 390px;
    --display-height: min(844px, 100vh - 40px);
    --display-top: calc(50vh - var(--display-height) / 2);
    --display-left: calc(50vw - (var(--display-width) + var(--panel-gap) + var(--panel-width)) / 2);
    --display-radius: 48px;
    --sheet-top: 56px;
    --panel-gap: 40px;
    --panel-width: min(720px, 100vw - 480px);
  }

  #root {
    background: var(--card);
    box-shadow:
      0 0 0 9px #0b0b0c,
      0 0 0 11px #55555a,
      0 24px 60px rgb(0 0 0 / 30%);
  }

  .status-bar {
    position: absolute;
    inset: 0 0 auto;
    display: grid;
    grid-template-columns: 1fr 116px 1fr;
    place-items: center;
    height: 54px;
    font-size: 16px;
    font-weight: 600;
    pointer-events: none;

    & .island {
      width: 100%;
      height: 32px;
      border-radius: 16px;
      background: #000;
    }

    & .signals {
      display: flex;
      align-items: center;
      gap: 6px;
    }
  }

  .home-indicator {
    position: absolute;
    inset: auto calc(50% - 67px) 8px;
    display: block;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
  }
}
