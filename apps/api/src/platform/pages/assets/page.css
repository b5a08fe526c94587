:root {
  --ground: #f2f4f7;
  --surface: #ffffff;
  --text: #12161c;
  --text-soft: #525b68;
  --line: #dde1e7;
  --control-line: #7d8694;
  --accent: #0b5fcc;
  --accent-tint: #e7f0fc;
  --on-accent: #ffffff;
  --problem: #b42318;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --ground: #0c0f14;
    --surface: #161b22;
    --text: #eef1f5;
    --text-soft: #a6afbc;
    --line: #2b323d;
    --control-line: #707a89;
    --accent: #74aeff;
    --accent-tint: #172a45;
    --on-accent: #06182f;
    --problem: #ff9c92;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--surface);
  color: var(--text);
  font:
    1.0625rem/1.45 system-ui,
    sans-serif;
  -webkit-text-size-adjust: 100%;
}

h1 {
  margin: 0 0 8px;
  /* With large text, a long French word still fits a phone. */
  font-size: min(1.75rem, 10vw);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

a {
  color: var(--accent);
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.9375rem;
  font-weight: 600;
}

input,
button {
  font: inherit;
}

button {
  border: 0;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0;
  font-weight: 600;
}

.brand svg {
  flex: none;
}

.lead {
  margin: 0 0 24px;
  color: var(--text-soft);
  overflow-wrap: anywhere;
}

.lead strong {
  color: var(--text);
  font-weight: 600;
}

.notice {
  margin: 0 0 24px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--accent-tint);
  font-size: 0.9375rem;
}

.problem {
  margin: 8px 0 0;
  color: var(--problem);
  font-size: 0.9375rem;
  font-weight: 500;
}

.primary,
.quiet {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  border-radius: 12px;
  font-weight: 600;
  text-decoration: none;
}

.primary {
  padding: 0 20px;
  background: var(--accent);
  color: var(--on-accent);
}

.primary:hover,
.primary:active {
  filter: brightness(0.9);
}

.quiet {
  padding: 0 8px;
  background: none;
  color: var(--accent);
  font-size: 0.9375rem;
}

.quiet:hover,
.quiet:active {
  background: var(--accent-tint);
}

/* One task on a page. It sits at the top, so that a phone's keyboard leaves the form in view. */
.card {
  max-width: 28rem;
  margin: 0 auto;
  padding: 24px;
}

.card .brand {
  margin-bottom: 32px;
}

.card input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--control-line);
  border-radius: 12px;
  background: none;
  color: inherit;
  outline-offset: -1px;
}

.card input[aria-invalid] {
  border-color: var(--problem);
  outline-color: var(--problem);
}

.card .code {
  font-size: 1.625rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
  text-align: center;
}

.card .primary {
  width: 100%;
  min-height: 52px;
  margin-top: 16px;
  padding-block: 8px;
  text-align: center;
}

/* A card to be read. */
.prose {
  max-width: 44rem;
  overflow-wrap: anywhere;
}

.prose h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}

.prose section {
  scroll-margin-top: 24px;
}

.prose ul {
  margin: 0;
  padding-left: 1.1em;
}

.prose li {
  margin-top: 8px;
}

.alternatives {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: 12px -8px 0;
}

@media (min-width: 36rem) {
  body {
    background: var(--ground);
  }

  .card {
    margin-block: 12vh;
    padding: 40px;
    border: 1px solid var(--line);
    border-radius: 20px;
    background: var(--surface);
  }
}
