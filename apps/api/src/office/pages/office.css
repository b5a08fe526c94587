:root {
  --good: #146c43;
  --good-tint: #e2f4e9;
  --problem-tint: #fdecea;
  --gutter: max(16px, (100% - 68rem) / 2);
}

@media (prefers-color-scheme: dark) {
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

/* The frame */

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

/* Layout */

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
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 48px;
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

/* Controls */

.primary,
.quiet,
.secondary {
  flex: none;
  min-height: 44px;
  border-radius: 10px;
  font-size: 0.9375rem;
}
.secondary {
  display: inline-flex;
  align-items: center;
  padding: 0 16px;
  border: 1px solid var(--control-line);
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.secondary:hover,
.secondary:active {
  background: var(--accent-tint);
}
.primary.danger {
  background: var(--problem);
}
.secondary.danger {
  border-color: var(--problem);
  color: var(--problem);
}
.secondary.danger:hover,
.secondary.danger:active {
  background: var(--problem-tint);
}
input,
select {
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--control-line);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input[type='number'] {
  max-width: 8rem;
}
input[type='file'] {
  padding: 20px;
  border-style: dashed;
}
::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--accent-tint);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}
.field [aria-invalid] {
  border-color: var(--problem);
  outline-color: var(--problem);
}
.field {
  margin-bottom: 20px;
}
h2 + .field {
  margin-top: 16px;
}
.hint {
  margin: -4px 0 8px;
  color: var(--text-soft);
  font-size: 0.875rem;
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  margin-bottom: 16px;
}
.filters div {
  flex: 1 1 10rem;
}
.filters div:first-child {
  flex: 6 1 16rem;
}
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0;
  vertical-align: middle;
  white-space: nowrap;
}
.badge.active {
  background: var(--good-tint);
  color: var(--good);
}
.badge.suspended,
.badge.refused {
  background: var(--problem-tint);
  color: var(--problem);
}
.badge.deactivated {
  background: var(--line);
  color: var(--text-soft);
}

/* Lists */

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 12px 16px 12px 0;
  text-align: left;
}
th {
  color: var(--text-soft);
  font-size: 0.8125rem;
  font-weight: 600;
}
td {
  overflow-wrap: anywhere;
}
tbody tr {
  border-top: 1px solid var(--line);
}
td a {
  font-weight: 600;
  text-decoration: none;
}
td a:hover {
  text-decoration: underline;
}
td.soft {
  color: var(--text-soft);
}
td.short {
  white-space: nowrap;
}
td.end {
  padding-right: 0;
  text-align: right;
}
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--line);
  color: var(--text-soft);
  font-size: 0.875rem;
}
.pager span {
  margin-right: auto;
}

/* In a narrow window each row flows as a short paragraph, under its first cell. */
@media (max-width: 40rem) {
  .account {
    flex: 1 1 100%;
    justify-content: space-between;
  }
  .tabs a {
    font-size: 0.875rem;
  }
  thead {
    position: absolute;
    width: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 4px 12px;
    padding: 12px 0;
  }
  td {
    padding: 0;
  }
  td:first-child,
  td.soft {
    flex-basis: 100%;
  }
}
