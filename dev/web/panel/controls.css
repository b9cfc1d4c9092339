.actions {
  margin: -3px;

  button {
    min-height: 36px;
    margin: 3px;
    padding: 0 14px;
    border: 0;
    border-radius: 18px;
    background: var(--primary-container);
    color: var(--primary);
    font:
      13px Figtree-SemiBold,
      sans-serif;
    cursor: pointer;

    &:hover:enabled {
      background: var(--primary);
      color: var(--card);
    }
    &:disabled {
      opacity: 0.6;
      cursor: progress;
    }
  }
  p:not(:empty) {
    margin: 6px 3px 3px;
    font-size: 13px;
  }
}

.copy,
.card code {
  font:
    14px SplineSansMono-Medium,
    monospace;
}

.copy {
  position: relative;
  padding: 6px 8px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: inherit;
  cursor: copy;

  &:hover {
    background: var(--primary-container);
  }
  &:is(:hover, :focus-visible)::after {
    content: attr(data-hint) / '';
    position: absolute;
    top: 50%;
    right: calc(100% + 4px);
    padding: 3px 8px;
    border-radius: 8px;
    background: var(--text);
    color: var(--card);
    font:
      12px Figtree-Medium,
      sans-serif;
    translate: 0 -50%;
  }
}

.toggle {
  display: flex;
  min-height: 36px;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  cursor: pointer;

  input {
    appearance: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, var(--card) 8px, transparent 8.75px) left / 22px no-repeat
      light-dark(#8b949d, #66757f);
    cursor: inherit;
    transition: background 120ms;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}
