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

  table:first-child tr:first-child {
    padding-top: 0;
    border-top: 0;
  }

  td {
    padding: 0;
  }

  td:first-child,
  td.soft {
    flex-basis: 100%;
  }
}
