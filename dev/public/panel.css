.panel {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  max-height: 70dvh;
  background: var(--desk);
  font-size: 13px;

  &:has([aria-expanded="true"]) {
    box-shadow: 0 -8px 32px rgb(0 0 0 / 25%);
  }

  & :is(h2, h3, p, ul) {
    margin: 0;
    padding: 0;
  }

  & h2 {
    margin-bottom: 2px;
    font-size: 20px;
    letter-spacing: -0.02em;
  }

  & p {
    color: var(--secondary);
    line-height: 1.4;
  }

  & .switch {
    zoom: 0.72;
  }
}

.handle {
  flex: none;
  height: var(--handle-height);
  border: 0;
  background: none;
  color: var(--secondary);
  font: 500 11px var(--font);
  cursor: pointer;

  &[aria-expanded="true"] {
    height: 44px;
  }

  &::after {
    content: " ▴" / "";
  }

  &[aria-expanded="true"]::after {
    content: " ▾" / "";
  }
}

.panel-body {
  padding: 0 16px 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  column-gap: 12px;
}

.card {
  margin-top: 12px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--card);

  & header {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 6px;
  }

  & h3 {
    font-size: 14px;
    font-weight: 600;
  }

  & output:not(:empty) {
    display: block;
    margin-top: 6px;
    font-weight: 600;
    overflow-wrap: anywhere;
  }

  & progress {
    flex: 6;
    accent-color: var(--tint);
  }
}

.setting {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
  min-height: 34px;
  white-space: nowrap;

  & > :is(select, input:not(.switch)) {
    box-sizing: border-box;
    width: 68%;
    height: 28px;
    padding: 0 8px;
    border: 0;
    border-radius: 7px;
    background: var(--fill);
    color: inherit;
    font: inherit;
    text-overflow: ellipsis;
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin: 6px 0 4px;

  & > * {
    flex: auto;
  }
}

.button {
  height: 28px;
  padding: 0 8px;
  border: 0;
  border-radius: 7px;
  background: var(--tint-soft);
  color: var(--tint);
  font: 500 13px var(--font);
  cursor: pointer;

  &[aria-pressed="true"] {
    background: #0064d6;
    color: #fff;
  }

  &:active,
  &:disabled {
    opacity: 0.45;
  }
}

.messages {
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-line;

  & li {
    padding: 7px 0;
    border-top: 1px solid var(--fill);
  }

  & small {
    float: right;
    color: var(--secondary);
  }
}

@media (min-width: 800px) {
  .panel {
    inset: var(--display-top) auto 0
      calc(var(--display-left) + var(--display-width) + var(--panel-gap));
    width: var(--panel-width);
    max-height: none;
    background: none;
  }

  .panel-body {
    padding-inline: 0;
  }
}
