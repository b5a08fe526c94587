input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 20px;
  height: 20px;
  min-height: 0;
  margin: 0;
  accent-color: var(--accent);
}

fieldset.field {
  min-width: 0;
  margin-inline: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
  font-size: 0.9375rem;
  font-weight: 600;
}

.tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin: 0;
  font-weight: 400;
  overflow-wrap: anywhere;
}

.some-teams {
  padding-left: 32px;
}

form:has(#role [value='driver']:checked) .manages,
.manages:has([value='company']:checked) .some-teams {
  display: none;
}

.ticked-name {
  display: flex;
  align-items: center;
}

/* Large enough for a thumb, without making its row taller. */
.ticked-name label {
  display: flex;
  margin: -12px 0 -12px -12px;
  padding: 12px;
}

.for-ticked {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  padding: 12px 0;
  border-top: 1px solid var(--line);
  background: var(--surface);
}

.for-ticked .quiet {
  margin: 0 auto 0 -8px;
}

.for-ticked select {
  flex: 0 1 16rem;
}

.panel:has([form='move']:checked) .for-ticked {
  position: sticky;
  bottom: 0;
}
