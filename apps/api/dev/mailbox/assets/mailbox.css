.mailbox {
  max-width: 44rem;
}

.mailbox article {
  padding-top: 16px;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;
}

.mailbox h2 {
  margin: 0;
  font-size: 1.0625rem;
}

.mailbox .envelope {
  margin: 0;
  color: var(--text-soft);
  font-size: 0.9375rem;
}

.mailbox .text {
  white-space: pre-wrap;
}
