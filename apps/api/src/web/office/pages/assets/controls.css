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
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--control-line);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

textarea {
  padding-block: 10px;
  resize: vertical;
}

select {
  padding-right: 40px;
  appearance: none;
  background: var(--surface) no-repeat right 12px center / 16px
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='m3 6 5 5 5-5' fill='none' stroke='%237d8694' stroke-width='2'/%3E%3C/svg%3E");
}

input[type='number'] {
  max-width: 8rem;
}

input[type='file'] {
  padding: clamp(8px, 2vw, 20px);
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

.field + h2 {
  margin-top: 28px;
  padding-top: 24px;
  border-top: 1px solid var(--line);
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

/* A quick server draws the next page between the halves of a double click. */
main:has(.notice),
[method='post'] button {
  animation: ignore-clicks 0.5s;
}

@keyframes ignore-clicks {
  from,
  to {
    pointer-events: none;
  }
}
