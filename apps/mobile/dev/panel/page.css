:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #20252d);
  --line: light-dark(#c9ced6, #3d4552);
  --text-soft: light-dark(#525b68, #a6afbc);
  background: light-dark(#e4e7ec, #14171c);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body {
  display: flex;
  justify-content: center;
  gap: 40px;
  margin: 0;
  padding: 16px;
}

.phone {
  position: sticky;
  top: 16px;
  flex: none;
  width: 390px;
  height: min(820px, 100dvh - 64px);
  border: solid #000;
  border-width: 16px 10px;
  border-radius: 34px;
  box-shadow:
    0 0 0 2px #566070,
    0 24px 60px rgb(0 0 0 / 30%);
}

#panel {
  display: grid;
  flex: 0 1 360px;
  align-content: start;
  gap: 12px;
}

@media (width < 760px) {
  body {
    display: block;
    padding: 0;
  }

  .phone {
    position: static;
    display: block;
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }

  #panel {
    padding: 16px;
  }
}

section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--surface);
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 18px;
}

h2 {
  font-size: 14px;
}

p,
small {
  color: var(--text-soft);
  font-size: 13px;
  overflow-wrap: anywhere;
}

button,
select,
::file-selector-button {
  padding: 5px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--surface);
  font: inherit;
  cursor: pointer;
}

.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
}

code {
  font:
    13px ui-monospace,
    monospace;
  user-select: all;
}

.mail:first-of-type code {
  font-size: 20px;
  font-weight: 700;
}
