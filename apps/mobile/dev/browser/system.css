/* The page that holds the app, and the parts that a phone's system would draw over it. */

:root {
  color-scheme: light dark;
  --surface: light-dark(#f8f9fb, #2b323d);
  --line: light-dark(#d3d8df, #454e5c);
  font:
    15px/1.35 system-ui,
    sans-serif;
}

body {
  margin: 0;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

#app {
  display: flex;
  height: 100dvh;
}

input[type='date'],
input[type='time'] {
  padding: 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  font:
    17px system-ui,
    sans-serif;
}

dialog {
  width: 272px;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
  text-align: center;
  white-space: pre-line;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 20px 16px 4px;
    font-size: 17px;
  }

  p {
    margin: 0 16px 20px;
  }

  form {
    display: flex;
  }

  form:has(:nth-child(3)) {
    flex-direction: column-reverse;
  }

  button {
    flex: 1;
    min-height: 48px;
    border: 0;
    border-top: 1px solid var(--line);
    background: none;
    color: light-dark(#0b5fcc, #74aeff);
    font:
      17px system-ui,
      sans-serif;
    cursor: pointer;
  }

  .destructive {
    color: light-dark(#b42318, #ff9c92);
  }
}

.notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 35%);
  font: inherit;
  text-align: left;
  cursor: pointer;
  animation: drop-in-and-leave 6s;

  strong {
    display: block;
  }
}

@keyframes drop-in-and-leave {
  0%,
  100% {
    translate: 0 -120%;
  }

  5%,
  95% {
    translate: 0;
  }
}
