:root {
  --good: #146c43;
  --good-tint: #e2f4e9;
  --problem-tint: #fdecea;
  --gutter: max(16px, (100% - 68rem) / 2);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --good: #78dba5;
    --good-tint: #12301f;
    --problem-tint: #3b1a17;
  }
}

body {
  background: var(--ground);
  font-size: 1rem;
}

h1 {
  overflow-wrap: anywhere;
}

h2 {
  margin: 0 0 8px;
  font-size: 1.125rem;
}

header {
  padding: 0 var(--gutter);
  border-bottom: 1px solid var(--line);
  background: var(--surface);
}

main {
  padding: 32px var(--gutter) 64px;
}

.skip {
  position: absolute;
  top: 8px;
}

.skip:not(:focus) {
  transform: translateY(-200%);
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 24px;
  padding: 12px 0;
}

.home {
  color: inherit;
  text-decoration: none;
}

.bar .quiet {
  padding: 0 12px;
}

.bar [aria-current='page'] {
  background: var(--accent-tint);
}

.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  margin-left: auto;
  color: var(--text-soft);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}

.company {
  margin: 8px 0 0;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  overflow-wrap: anywhere;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  column-gap: clamp(12px, 3.5vw, 28px);
}

.tabs a {
  padding: 12px 0 10px;
  border-bottom: 3px solid transparent;
  color: var(--text-soft);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

.tabs a:hover {
  border-color: var(--line);
}

.tabs a[aria-current='page'] {
  border-color: var(--accent);
  color: var(--text);
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 24px;
}

.heading h1 {
  margin: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.panel {
  max-width: 40rem;
  margin-bottom: 20px;
  padding: clamp(16px, 3vw, 24px);
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--surface);
}

.panel.wide {
  max-width: none;
}

.panel > p,
.panel ul {
  margin: 0 0 16px;
  color: var(--text-soft);
  overflow-wrap: anywhere;
}

.panel ul {
  padding-left: 20px;
}

.panel > :last-child {
  margin-bottom: 0;
}

.panel > .empty {
  padding: 32px 0;
  text-align: center;
}

.notice {
  border: 1px solid var(--accent);
}

.set-up {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.set-up .figures {
  margin: 0;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px clamp(24px, 5vw, 48px);
  margin: 0 0 16px;
}

.figures dt {
  color: var(--text-soft);
  font-size: 0.875rem;
}

.figures dd {
  margin: 0;
  font-size: 2rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

@media (max-width: 40rem) {
  .account {
    flex: 1 1 100%;
    justify-content: space-between;
  }

  .tabs a {
    font-size: 0.875rem;
  }
}
