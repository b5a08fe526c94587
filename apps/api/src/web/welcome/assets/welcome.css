.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.welcome .stores > * {
  flex: 1 1 14rem;
  margin: 0;
}

.welcome figure {
  display: flex;
  align-items: center;
  gap: 16px;
  margin: 24px 0;
}

.welcome figure svg {
  display: block;
  width: 11rem;
  border-radius: 12px;
}

.welcome small {
  display: block;
  margin-top: 8px;
  color: var(--text-soft);
}

/* A phone has no use for a code that leads here. */
@media screen and (max-width: 30rem) {
  .welcome figure {
    display: none;
  }
}

@media print {
  body {
    background: none;
  }

  .card.welcome {
    margin: 0 auto;
    padding: 0;
    border: 0;
  }

  .welcome figure {
    flex-direction: column;
    gap: 0;
    margin-top: 0;
  }

  .welcome figure svg {
    width: 10cm;
  }

  .stores,
  .welcome small,
  .welcome nav {
    display: none;
  }
}
