.chart {
  padding: 12px 4px 2em 2.75em;
  font-size: 0.75rem;
}

.chart svg {
  overflow: visible;
}

.chart > svg {
  display: block;
  width: 100%;
  height: var(--chart-height, 160px);
}

.chart text {
  fill: var(--text-soft);
  font-variant-numeric: tabular-nums;
}

.chart line {
  stroke: var(--line);
  shape-rendering: crispEdges;
}

.chart circle {
  fill: currentColor;
}

.chart rect {
  fill: var(--accent);
  opacity: 0;
}

.chart rect:hover {
  opacity: 0.1;
}

:is(.chart, .legend) path {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.now {
  color: var(--accent);
  stroke-width: 2.5;
}

.before,
.bound {
  color: var(--control-line);
  stroke-width: 1.5;
  stroke-dasharray: 4 4;
}

.before circle {
  r: 2px;
}

.bound {
  color: var(--problem);
}

.legend {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  margin-right: 16px;
  color: var(--text-soft);
  font-size: 0.875rem;
  font-weight: 400;
}

.legend svg {
  flex: none;
}
