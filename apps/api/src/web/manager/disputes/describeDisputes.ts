import {
  type Dispute,
  middleOfTrace,
  type SharedEvent,
  TRACE_SEC,
  type TracePanel,
  tracePanels,
} from '@fleet/domain';
import { type LineChart, lineChart } from '../charts/lineChart.ts';
import { type Formats, formatsFor } from '../pages/formats.ts';
import type { Reader } from '../pages/reader.ts';
import { COMMON_WORDS } from '../pages/words/commonWords.ts';
import { DISPUTE_WORDS } from './words/disputeWords.ts';
import type { DisputeWords } from './words/en.ts';

interface DescribedDispute {
  id: string;
  driverName: string;
  eventName: string;
  reason: string;
  facts: { name: string; value: string | null }[];
  panels: { heading: string; legend: string | null; chart: LineChart | null }[];
}

interface Style {
  words: DisputeWords;
  format: Formats;
}

export function describeDisputes(disputes: Dispute[], reader: Reader): DescribedDispute[] {
  const style = { words: DISPUTE_WORDS[reader.language], format: formatsFor(reader) };
  return disputes.map(({ id, driverName, reason, event }) => ({
    id,
    driverName,
    eventName: COMMON_WORDS[reader.language].events[event.type],
    reason: style.words.reasons[reason],
    facts: factsOf(event, style).filter(({ value }) => value !== null),
    panels: tracePanels(event).map((panel) => describePanel(panel, middleOfTrace(event), style)),
  }));
}

function factsOf(event: SharedEvent, { words, format }: Style): DescribedDispute['facts'] {
  const { at, speedKmh, limitKmh, limitSource = 'road', intensity, durationSec } = event;
  const { facts } = words;
  return [
    { name: facts.time, value: format.moment(at) },
    { name: facts.speed, value: speedKmh === null ? facts.noSpeed : format.speed(speedKmh) },
    { name: facts.limit[limitSource], value: limitKmh === null ? null : format.speed(limitKmh) },
    { name: facts.intensity, value: words.intensities[intensity] },
    { name: facts.duration, value: durationSec ? format.seconds(Math.max(1, durationSec)) : null },
  ];
}

function describePanel(
  { name, readings, bound, top, summary }: TracePanel,
  middle: 'peak' | 'start',
  { words: { trace }, format }: Style,
): DescribedDispute['panels'][number] {
  if (!summary) return { heading: trace.notMeasured(trace.names[name]), legend: null, chart: null };

  const withUnit = name === 'speed' ? format.speed : format.force;
  const heading =
    'peak' in summary
      ? trace.withPeak(trace.names[name], withUnit(summary.peak))
      : trace.fromTo(trace.names[name], withUnit(summary.first), withUnit(summary.last));
  const nameBound = name === 'speed' ? trace.limit : trace.threshold;
  const halfway = format.seconds(TRACE_SEC / 2);
  const chart = lineChart({
    description: heading,
    top,
    gridlines: [0, top].map((value) => ({ value, label: value === 0 ? '0' : '' })),
    ticks: [
      { at: 0, label: trace.before(halfway) },
      { at: 0.5, label: trace[middle] },
      { at: 1, label: trace.after(halfway) },
    ],
    series: [
      { kind: 'bound', values: [bound, bound] },
      { kind: 'now', values: readings },
    ],
  });
  return { heading, legend: bound === null ? null : nameBound(withUnit(bound)), chart };
}
