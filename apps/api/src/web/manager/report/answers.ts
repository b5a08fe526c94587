import type { FleetPeriod, FleetReport } from '../../../progress/fleet/FleetReport.ts';
import { rateOf } from './measures.ts';
import type { Style } from './style.ts';

/** Rounding alone can move a score by one tenth. */
const LEAST_CHANGE_TENTHS = 2;
/** A rate stands out from another when it is a tenth higher, and by more than rounding can do. */
const standsOut = (rate: number, other: number): boolean =>
  rate >= Math.max(1.1 * other, other + 2);

export interface Answer {
  question: string;
  headline: string;
  sentences: string[];
}

type Periods = Pick<FleetReport, 'period' | 'before'>;
type Finding = Omit<Answer, 'question'>;
type Move = 'improved' | 'worsened' | 'steady' | 'alone';

export function areWeSafer({ period, before }: Periods, { words, format }: Style): Answer {
  const { question, verdicts, scores, moves, nothingBefore } = words.safer;
  const findings = (['safetyScore', 'distractionScore'] as const).flatMap((score) => {
    if (period[score] === null) return [];
    const move = moveOf(before[score], period[score]);
    const [to, from] = [period[score], before[score]].map((value) => format.number(value, 1));
    return { move, sentence: moves[move](scores[score], to, from) };
  });
  const verdict = verdictOn(findings.map(({ move }) => move));
  // What moved gave the verdict, so it is told first.
  findings.sort((one, other) => Number(one.move === 'steady') - Number(other.move === 'steady'));
  const sentences = findings.map(({ sentence }) => sentence);
  if (verdict === 'tooEarly') sentences.push(nothingBefore(period.weeks.length));
  return { question, headline: verdicts[verdict], sentences };
}

/** The team that is behind, or else the condition with the most events. */
export function whereToGain(periods: Periods, style: Style): Answer {
  const { question, nowhere } = style.words.where;
  const findings = [teamBehind(periods, style), worstContext(periods.period, style)];
  const found = findings.filter((finding) => finding !== null);
  if (found.length === 0) return { question, ...nowhere };
  const sentences = found.flatMap((finding) => finding.sentences);
  return { question, headline: found[0].headline, sentences };
}

export function whatToWorkOn({ period, before }: Periods, style: Style): Answer {
  const { words, common, format } = style;
  const { question, nothing, commonest, rising } = words.workOn;
  const rates = period.eventTypes.rows.map(({ name, eventsPer100Hours: rate }) => ({
    name: common.events[name],
    rate,
    earlier: rateOf(name, before.eventTypes) ?? rate,
  }));
  if (rates.length === 0) return { question, ...nothing };

  const sentences = [commonest(format.number(rates[0].rate))];
  const risen = rates.filter(({ rate, earlier }) => standsOut(rate, earlier));
  const riser = highest(risen, ({ rate, earlier }) => rate - earlier);
  if (riser) {
    sentences.push(rising(riser.name, format.number(riser.earlier), format.number(riser.rate)));
  }
  return { question, headline: rates[0].name, sentences };
}

function teamBehind({ period, before }: Periods, { words, format }: Style): Finding | null {
  const teams = period.teams.rows.flatMap(({ id, name, safetyScore: score }) => {
    const earlier = before.teams.rows.find((team) => team.id === id)?.safetyScore;
    return score === null ? [] : { name, score, earlier: earlier ?? score };
  });
  const first = highest(teams, ({ score }) => score);
  const last = highest(teams, ({ score }) => -score);
  if (!first || !last || moveOf(last.score, first.score) === 'steady') return null;

  const shown = (score: number): string => format.number(score, 1);
  const teamsAt = (score: number): string =>
    format.list(teams.filter((team) => team.score === score).map(({ name }) => name));
  const sentences = [words.where.gap(shown(last.score), shown(first.score), teamsAt(first.score))];
  const climber = highest(teams, ({ score, earlier }) => score - earlier);
  if (climber && moveOf(climber.earlier, climber.score) === 'improved') {
    sentences.push(words.where.climber(climber.name, shown(climber.earlier), shown(climber.score)));
  }
  return { headline: teamsAt(last.score), sentences };
}

function worstContext({ contexts }: FleetPeriod, { words, common, format }: Style): Finding | null {
  const rates = contexts.rows.map(({ name, eventsPer100Hours: rate }) => ({ name, rate }));
  const worst = highest(rates, ({ rate }) => rate);
  if (!worst || !rates.some(({ rate }) => standsOut(worst.rate, rate))) return null;
  return {
    headline: common.contexts[worst.name],
    sentences: [words.where.context(words.where.contexts[worst.name], format.number(worst.rate))],
  };
}

function moveOf(from: number | null, to: number): Move {
  if (from === null) return 'alone';
  const tenths = Math.round((to - from) * 10);
  if (Math.abs(tenths) < LEAST_CHANGE_TENTHS) return 'steady';
  return tenths > 0 ? 'improved' : 'worsened';
}

function verdictOn(moves: Move[]): 'yes' | 'partly' | 'no' | 'steady' | 'tooEarly' {
  if (moves.includes('improved')) return moves.includes('worsened') ? 'partly' : 'yes';
  if (moves.includes('worsened')) return 'no';
  return moves.includes('steady') ? 'steady' : 'tooEarly';
}

function highest<Item>(items: Item[], valueOf: (item: Item) => number): Item | undefined {
  return items.toSorted((one, other) => valueOf(other) - valueOf(one)).at(0);
}
