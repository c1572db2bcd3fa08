/* What UIKit draws on the phone. */
.switch {
  position: relative;
  flex: none;
  width: 51px;
  height: 44px;
  margin: 0;
  border-radius: 22px;
  color: light-dark(#34c759, #30d158);
  appearance: none;
  cursor: pointer;

  &::before,
  &::after {
    position: absolute;
    border-radius: 16px;
    content: "";

    @media (prefers-reduced-motion: no-preference) {
      transition:
        background 0.2s,
        translate 0.2s;
    }
  }

  &::before {
    inset: 7px 0 6px;
    background: light-dark(#e0e0e4, #39393d);
  }

  &::after {
    top: 9px;
    left: 2px;
    width: 27px;
    height: 27px;
    background: #fff;
    box-shadow: 0 2px 5px rgb(0 0 0 / 20%);
  }

  &:checked::before {
    background: currentcolor;
  }

  &:checked::after {
    translate: 20px;
  }

  &:active,
  &:disabled {
    opacity: 0.5;
  }
}

.time-picker {
  height: 44px;
  box-sizing: border-box;
  padding: 0 10px;
  border: solid transparent;
  border-width: 5px 0;
  border-radius: 8px / 13px;
  background: var(--fill) padding-box;
  color: var(--text);
  font-size: 17px;
}

.stack-header {
  display: grid;
  grid-template-columns: minmax(max-content, 1fr) minmax(0, auto) minmax(max-content, 1fr);
  align-items: center;
  gap: 8px;
  height: 44px;
  padding-inline: 4px 8px;
  border-bottom: 1px solid transparent;

  & > :first-child {
    justify-self: start;
  }

  & > :last-child {
    justify-self: end;
  }
}
