@page {
  margin: 14mm;

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    font:
      8pt system-ui,
      sans-serif;
  }
}

@media print {
  :root {
    font-size: 12px;
  }

  body {
    background: none;
  }

  header,
  main {
    padding: 0;
    border: 0;
  }

  /* With the forms go the names of those who claimed a prize, which are for managers alone. */
  .skip,
  .bar,
  .tabs,
  .actions,
  .notice.waiting,
  #content form,
  details:not([open]) {
    display: none;
  }

  a {
    color: inherit;
    text-decoration: none;
  }

  .panel {
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 8px;
  }

  .panel:not(.results, details),
  .small-print,
  article,
  tr {
    break-inside: avoid;
  }

  h2 {
    break-after: avoid;
  }

  .scrolls {
    overflow: visible;
  }

  .numbers :is(th, td),
  .numbers.bars :is(th, td) {
    padding-block: 4px;
  }

  details .numbers :is(th, td) {
    padding-left: 4px;
    font-size: 0.6875rem;
  }
}
