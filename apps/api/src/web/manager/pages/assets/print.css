@page {
  margin: 14mm;
}

@media print {
  body {
    background: none;
  }

  header,
  main {
    padding: 0;
    border: 0;
  }

  .skip,
  .bar,
  .tabs,
  .actions,
  main form {
    display: none;
  }
}
