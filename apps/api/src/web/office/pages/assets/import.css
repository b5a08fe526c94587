.columns {
  margin-bottom: 12px;
}

.columns tbody :is(th, td) {
  padding-block: 6px;
}

.columns tbody th {
  width: 11rem;
}

.columns label {
  margin: 0;
  color: var(--text);
}

.columns td:has(select) {
  width: 17rem;
}

.columns .problem {
  margin: 0;
}

.boxes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
  column-gap: 24px;
}

.boxes small {
  color: var(--text-soft);
}

.boxes + .tick {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}

.members .tick {
  margin-block: -10px;
  white-space: nowrap;
}

/* "Deactivate all" overrules each person's own box. */
.tick:has(:checked) + .members .tick {
  visibility: hidden;
}

summary {
  margin: -10px 0;
  padding: 10px 0;
  font-weight: 600;
  cursor: pointer;
}

summary + table {
  margin-top: 12px;
}

.last-step {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--line);
  background: var(--ground);
}

html {
  scroll-padding-bottom: 5rem;
}

@media (max-width: 40rem) {
  .columns tbody :is(th, td, td:has(select)) {
    width: 100%;
    padding: 0;
  }

  .members .tick {
    margin-block: 0;
  }
}
