h2,
h3 {
  overflow-wrap: anywhere;
}

h3 {
  margin: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}

small {
  color: var(--text-soft);
  font-size: 0.8125rem;
  font-weight: 400;
}

.unseen {
  position: absolute;
  width: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, var(--column, 18rem)), 1fr));
  gap: 24px 32px;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 32px;
  margin: 0 0 20px;
}

.facts dt {
  color: var(--text-soft);
  font-size: 0.8125rem;
}

.facts dd {
  margin: 0;
  font-weight: 600;
}

/* A table of figures keeps its columns in a narrow window, inside a box that scrolls sideways. */
.scrolls {
  position: relative;
  overflow-x: auto;
  /* A shadow says that there is more, until the cover that scrolls with the table reaches it. */
  background:
    linear-gradient(var(--surface) 0 0) right / 16px no-repeat local,
    linear-gradient(to left, var(--line), transparent) right / 16px no-repeat scroll,
    var(--surface);
}

table.numbers thead {
  position: static;
  clip-path: none;
}

table.numbers tbody tr {
  display: table-row;
}

.numbers thead tr {
  border-bottom: 1px solid var(--line);
}

.numbers :is(th, td) {
  padding: 10px 0 10px clamp(6px, 2vw, 16px);
  text-align: right;
  vertical-align: baseline;
  overflow-wrap: normal;
}

.numbers :is(th, td):first-child {
  padding-left: 0;
}

.numbers :is(th:first-child, td:first-child, .text) {
  text-align: left;
}

.numbers thead th {
  vertical-align: bottom;
}

.numbers tbody th {
  color: inherit;
  font-size: inherit;
}

.numbers small {
  display: block;
}

.dispute {
  --chart-height: 88px;
}

.decision {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  margin-top: 20px;
}

.decision fieldset {
  display: flex;
  flex: 1 1 30rem;
  flex-wrap: wrap;
  gap: 12px;
  margin: 0;
  padding: 0;
  border: 0;
}

.decision label {
  display: flex;
  flex: 1 1 14rem;
  align-items: center;
  gap: 12px;
  margin: 0;
  padding: 8px 12px;
  border: 1px solid var(--line);
  border-radius: 10px;
  cursor: pointer;
}

.decision label:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
}

.decision input {
  flex: none;
  width: 24px;
  min-height: 24px;
  margin: 0;
  accent-color: var(--accent);
}

.decision small {
  display: block;
}

.notes {
  margin: 0 0 20px;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}

.notes p {
  margin: 0 0 12px;
}

.letter {
  white-space: pre-line;
}

button:disabled {
  opacity: 0.4;
  pointer-events: none;
}

/* On a phone, the bar keeps to one line: the logo without its name, and the links. */
@media (max-width: 40rem) {
  .bar.slim {
    column-gap: 0;
    padding: 8px 0 0;
  }

  .slim .brand {
    gap: 0;
    font-size: 0;
  }

  .slim .quiet {
    padding: 0 8px;
  }

  .slim .account {
    flex: initial;
  }

  .slim .account span {
    display: none;
  }
}
