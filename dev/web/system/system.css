.system-dialog {
  box-sizing: border-box;
  width: min(280px, 100vw - 32px);
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  font:
    14px/1.35 system-ui,
    sans-serif;
  text-align: center;
  box-shadow: 0 12px 40px #0005;

  &::backdrop {
    background: #0006;
  }
  h2 {
    margin: 20px 16px 8px;
    font-size: 16px;
  }
  p {
    margin: 0 16px 18px;
    color: var(--secondary-text);
    overflow-wrap: anywhere;
  }
  input {
    margin: 6px 0 18px;
    padding: 10px 12px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--background);
    color: inherit;
    font:
      16px system-ui,
      sans-serif;
  }
  button {
    display: block;
    width: 100%;
    min-height: 46px;
    border: 0;
    border-top: 1px solid var(--border);
    background: none;
    color: var(--primary);
    font:
      16px system-ui,
      sans-serif;
    outline-offset: -4px;
    cursor: pointer;

    &:first-of-type {
      font-weight: 600;
    }
    &:hover {
      background: var(--primary-container);
    }
  }
}

.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  /* react-native-web gives a Modal 9999. */
  z-index: 10000;
  display: flex;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  box-shadow: 0 8px 28px #0004;

  button {
    min-width: 44px;
    border: 0;
    background: none;
    color: var(--text);
    font:
      20px system-ui,
      sans-serif;
    cursor: pointer;
  }
  button:first-child {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 12px;
    padding: 12px 0 12px 12px;
    font-size: 14px;
    text-align: left;
  }
  img {
    width: 38px;
  }
  strong {
    display: block;
  }
}

.system-home {
  display: grid;
  flex: 1;
  place-content: center;
  background: linear-gradient(160deg, #3f6577, #0f171d);

  a {
    display: grid;
    justify-items: center;
    gap: 8px;
    color: #fff;
    font:
      13px system-ui,
      sans-serif;
    text-decoration: none;
  }
  a img {
    width: 64px;
    filter: drop-shadow(0 4px 12px #0006);
  }
}
