import { FLEET_MIN_DRIVERS } from '@fleet/domain';
import type { Mail } from '../../../platform/mail/smtpSender.ts';
import { MANAGER_PATH } from '../../office/paths.ts';
import type { Reader } from '../pages/reader.ts';
import { whatToWorkOn, whereToGain } from '../report/answers.ts';
import { scoreMeasures } from '../report/measures.ts';
import { daysOf, hasScores, type Report } from '../report/readReport.ts';
import { type Style, styleFor } from '../report/style.ts';
import { trendOf } from '../report/trendOf.ts';
import { MAIL_WORDS } from './words/mailWords.ts';

interface Envelope {
  reader: Reader;
  companyName: string;
  publicUrl: string;
  stopUrl: string;
}

/** `report` is of one week. Figures stay out of the subject, which mail servers write to their logs. */
export function writeWeeklyMail(
  report: Report,
  { reader, companyName, publicUrl, stopUrl }: Envelope,
): Pick<Mail, 'subject' | 'text'> {
  const style = styleFor(reader);
  const { words, format } = style;
  const { subject, fullReport, toStop } = MAIL_WORDS[reader.language];
  const days = daysOf(report.period);
  const teams = report.shownTeams?.map(({ name }) => name) ?? [];
  const waiting = report.waiting.map(({ kind, total }) => words.waiting[kind](total));
  const paragraphs = [
    [companyName, ...teams, format.days(...days)].join(' · '),
    ...(hasScores(report.period) ? findings(report, style) : [words.empty.why(FLEET_MIN_DRIVERS)]),
    ...(waiting.length > 0 ? [words.named(words.waiting.title, format.list(waiting))] : []),
    `${fullReport}\n${new URL(MANAGER_PATH, publicUrl).href}`,
    `${toStop}\n${stopUrl}`,
  ];
  return { subject: subject(companyName, format.day(days[0])), text: paragraphs.join('\n\n') };
}

function findings(report: Report, style: Style): string[] {
  const scores = scoreMeasures(style).map((measure) => {
    const { name, unit, decimals, ofPeriod } = measure;
    const now = ofPeriod(report.period);
    if (now === null) return style.words.named(name, style.words.tooFew);
    const trend = trendOf({ now, before: ofPeriod(report.before) }, measure, style);
    const figure = `${style.format.number(now, decimals)} ${unit}`;
    return style.words.named(name, trend ? `${figure} (${trend.text})` : figure);
  });
  const answers = [whereToGain(report, style), whatToWorkOn(report, style)].map(
    ({ question, headline, sentences }) => `${question}\n${headline}. ${sentences.join(' ')}`,
  );
  return [scores.join('\n'), ...answers];
}
