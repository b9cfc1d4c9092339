.dev-page {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: safe center;
  gap: 24px;
  padding: 0 24px;
  overflow-x: auto;
  background: light-dark(#e6e4dd, #080d11);
  color: var(--text);
  font:
    14px/1.35 Figtree-Regular,
    sans-serif;

  > iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 48px);
    border: 8px solid light-dark(#17212b, #33424e);
    border-radius: 36px;
    background: var(--background);
    box-shadow: 0 16px 40px #0003;
  }
  strong {
    font-family: Figtree-SemiBold, sans-serif;
    font-weight: normal;
  }
  small,
  th {
    color: var(--secondary-text);
    font:
      12px/1.4 Figtree-Regular,
      sans-serif;
    text-align: left;
  }
  small {
    display: block;
  }
  p {
    margin: 0;
    color: var(--secondary-text);
    overflow-wrap: anywhere;
  }
  .error {
    flex-basis: 100%;
    padding: 8px 12px;
    border-radius: 14px;
    background: var(--error-container);
    color: var(--error);
  }
}

.panel {
  display: flex;
  box-sizing: border-box;
  flex: 0 1 760px;
  flex-wrap: wrap;
  align-content: start;
  gap: 12px;
  min-width: 340px;
  height: min(892px, 100%);
  padding: 16px 0;
  overflow-y: auto;

  header {
    display: flex;
    flex-basis: 100%;
    align-items: center;
    gap: 12px;
    padding-right: 16px;
  }
  header img {
    width: 40px;
  }
  h1 {
    flex: 1;
    margin: 0;
    font:
      20px/1.2 Sora-Bold,
      sans-serif;
  }
  .column {
    display: flex;
    flex: 1 1 340px;
    flex-direction: column;
    gap: 12px;
    min-width: 0;
  }
}

.card {
  display: grid;
  gap: 10px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);

  h2 {
    margin: 0;
    font:
      15px Sora-SemiBold,
      sans-serif;
  }
  table {
    border-collapse: collapse;
  }
  th {
    padding: 0 0 4px;
  }
  th:nth-child(2) {
    padding-left: 8px;
  }
  td {
    padding: 7px 0;
    border-top: 1px solid var(--border);
  }
}

.emails {
  max-height: 156px;
  margin: 0;
  padding: 0;
  overflow-y: auto;

  li {
    display: flex;
    align-items: start;
    gap: 8px;
    padding: 8px 0;
    border-top: 1px solid var(--border);
  }
  details {
    flex: 1;
  }
  summary {
    list-style: none;
    cursor: pointer;
  }
  p {
    padding-top: 6px;
    white-space: pre-line;
  }
  .copy {
    background: var(--primary-container);
    color: var(--primary);
    font-size: 18px;
  }
}

@media (max-width: 819.98px) {
  .dev-page {
    padding: 0;

    > iframe {
      width: 100%;
      height: 100%;
      border: 0;
      border-radius: 0;
    }
    > :not(:first-child) {
      display: none;
    }
  }
}
