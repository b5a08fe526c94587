.waiting {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
}

.choices {
  margin-bottom: 20px;
}

.choices form {
  display: flex;
  gap: 8px;
  max-width: min(100%, 22rem);
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--line);
}

.segments a {
  align-content: center;
  min-height: 38px;
  padding: 0 clamp(2px, 2vw - 5px, 14px);
  border-radius: 9px;
  color: var(--text);
  font-size: clamp(0.8125rem, 3.5vw, 0.9375rem);
  text-align: center;
  text-decoration: none;
}

.segments a:hover {
  text-decoration: underline;
}

.segments [aria-current='true'] {
  background: var(--surface);
  font-weight: 600;
}

.answers {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 13rem), 1fr));
  gap: 24px 32px;
  border-top: 4px solid var(--accent);
  overflow-wrap: anywhere;
}

.answers h2 {
  margin: 0;
  color: var(--text-soft);
  font-size: 0.9375rem;
  font-weight: 600;
}

.answers p {
  margin: 0;
}

.answers .headline {
  margin: 4px 0 8px;
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.panel .heading {
  gap: 0 24px;
  margin: 0 0 4px;
}

.panel.wide > p {
  font-size: 0.875rem;
}

.panel > .afterword {
  margin-top: 16px;
}

.scores,
.pair,
.results {
  --column: 22rem;
}

.events {
  --column: 15rem;
  --chart-height: 96px;
}

.chart-card {
  display: grid;
  grid-row: span 3;
  grid-template-rows: subgrid;
  gap: 0;
  min-width: 0;
}

:is(.chart-card, .bars) p {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  margin: 0;
}

.chart-card .chart {
  min-width: 0;
}

.chart-card strong {
  font-size: 1.5rem;
}

.scores strong {
  font-size: 2.25rem;
  line-height: 1.2;
}

.trend {
  color: var(--problem);
  font-size: 0.8125rem;
  white-space: nowrap;
}

.trend.better {
  color: var(--good);
}

.trend.level {
  color: var(--text-soft);
}

.trend.up::before {
  content: '▲ ' / '';
}

.trend.down::before {
  content: '▼ ' / '';
}

.pair {
  gap: 0 20px;
}

.numbers.bars :is(th, td) {
  padding-block: 8px;
  vertical-align: middle;
}

.bars td {
  width: 62%;
}

.teams .bars td {
  width: 26%;
}

.bars svg {
  display: block;
  width: 100%;
  height: 14px;
  color: var(--line);
}

.bars rect {
  fill: currentColor;
}

.bars path {
  stroke: var(--text);
  stroke-width: 2;
  vector-effect: non-scaling-stroke;
}

.works h3 {
  margin-top: 20px;
}

.results article {
  margin-top: 8px;
}

.results :is(article, tbody th) {
  overflow-wrap: anywhere;
}

.prize {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  min-height: 60px;
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--accent-tint);
  font-size: 0.9375rem;
}

summary {
  font-size: 1.125rem;
  font-weight: 700;
  cursor: pointer;
}

time {
  white-space: nowrap;
}

.small-print {
  max-width: 52rem;
  color: var(--text-soft);
  font-size: 0.875rem;
}

.small-print :is(h2, p) {
  margin: 0 0 8px;
  font-size: inherit;
}

@media (min-width: 40rem) {
  .choices > :last-child {
    margin-left: auto;
  }
}

@media (max-width: 40rem) {
  .choices > *,
  .segments a {
    flex-grow: 1;
    justify-content: center;
  }

  .teams .bars thead {
    position: absolute;
    clip-path: inset(50%);
  }

  .teams .bars tbody :is(tr, th, td) {
    display: block;
    width: auto;
    padding: 4px 0;
  }

  .teams td::before {
    content: attr(data-column) / '';
    color: var(--text-soft);
    font-size: 0.8125rem;
  }
}
