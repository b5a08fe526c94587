import type { TracePanel } from '../disputes/tracePanels.ts';
import type { Language } from '../locale/language.ts';
import type { TripContext } from '../stats/tripContexts.ts';
import type { EventType, Intensity } from '../trips/drivingEvent.ts';
import type { DisputeReason } from '../trips/eventDispute.ts';

interface Labels {
  events: Record<EventType, string>;
  /** After a figure: "3 hard stops". */
  countedEvents: Record<EventType, { one: string; many: string }>;
  intensities: Record<Intensity, string>;
  contexts: Record<TripContext, string>;
  /** Within a sentence: "in the rain". */
  inContexts: Record<TripContext, string>;
  disputeReasons: Record<DisputeReason, string>;
  tracePanels: Record<TracePanel['name'], string>;
}

/** What the app, the server's tips and the managers' pages must call by the same name. */
export const LABELS: Record<Language, Labels> = {
  en: {
    events: {
      harsh_brake: 'Harsh braking',
      harsh_accel: 'Harsh acceleration',
      harsh_turn: 'Harsh cornering',
      speeding: 'Speeding',
      phone_handling: 'Phone handling',
      call: 'Call',
    },
    countedEvents: {
      harsh_brake: { one: 'hard stop', many: 'hard stops' },
      harsh_accel: { one: 'harsh acceleration', many: 'harsh accelerations' },
      harsh_turn: { one: 'harsh turn', many: 'harsh turns' },
      speeding: { one: 'spell of speeding', many: 'spells of speeding' },
      phone_handling: { one: 'spell of phone use', many: 'spells of phone use' },
      call: { one: 'call on the move', many: 'calls on the move' },
    },
    intensities: { low: 'Low', medium: 'Medium', high: 'High' },
    contexts: {
      day: 'Day',
      night: 'Night',
      weekday: 'Weekday',
      weekend: 'Weekend',
      clear: 'Clear',
      rain: 'Rain',
      snow: 'Snow',
      fog: 'Fog',
      fluid: 'Light traffic',
      dense: 'Dense traffic',
    },
    inContexts: {
      day: 'by day',
      night: 'at night',
      weekday: 'on weekdays',
      weekend: 'at weekends',
      clear: 'in clear weather',
      rain: 'in the rain',
      snow: 'in snow',
      fog: 'in fog',
      fluid: 'in light traffic',
      dense: 'in dense traffic',
    },
    disputeReasons: {
      avoided_hazard: 'I avoided a hazard',
      wrong_limit: 'The speed limit is wrong',
      passenger_had_phone: 'A passenger had the phone',
      did_not_happen: 'It did not happen',
    },
    tracePanels: {
      speed: 'Speed',
      harsh_brake: 'Braking force',
      harsh_accel: 'Acceleration force',
      harsh_turn: 'Cornering force',
      force: 'Force',
    },
  },
  fr: {
    events: {
      harsh_brake: 'Freinage brusque',
      harsh_accel: 'Accélération brusque',
      harsh_turn: 'Virage brusque',
      speeding: 'Excès de vitesse',
      phone_handling: 'Usage du téléphone',
      call: 'Appel',
    },
    countedEvents: {
      harsh_brake: { one: 'freinage brusque', many: 'freinages brusques' },
      harsh_accel: { one: 'accélération brusque', many: 'accélérations brusques' },
      harsh_turn: { one: 'virage brusque', many: 'virages brusques' },
      speeding: { one: 'excès de vitesse', many: 'excès de vitesse' },
      phone_handling: { one: 'utilisation du téléphone', many: 'utilisations du téléphone' },
      call: { one: 'appel au volant', many: 'appels au volant' },
    },
    intensities: { low: 'Faible', medium: 'Moyenne', high: 'Forte' },
    contexts: {
      day: 'Jour',
      night: 'Nuit',
      weekday: 'Semaine',
      weekend: 'Week-end',
      clear: 'Temps clair',
      rain: 'Pluie',
      snow: 'Neige',
      fog: 'Brouillard',
      fluid: 'Trafic fluide',
      dense: 'Trafic dense',
    },
    inContexts: {
      day: 'de jour',
      night: 'de nuit',
      weekday: 'en semaine',
      weekend: 'le week-end',
      clear: 'par temps clair',
      rain: 'sous la pluie',
      snow: 'par temps de neige',
      fog: 'dans le brouillard',
      fluid: 'en trafic fluide',
      dense: 'en trafic dense',
    },
    disputeReasons: {
      avoided_hazard: 'J’ai évité un danger',
      wrong_limit: 'La limite de vitesse est erronée',
      passenger_had_phone: 'Un passager avait le téléphone',
      did_not_happen: 'Cela ne s’est pas produit',
    },
    tracePanels: {
      speed: 'Vitesse',
      harsh_brake: 'Force de freinage',
      harsh_accel: 'Force d’accélération',
      harsh_turn: 'Force latérale',
      force: 'Force',
    },
  },
};
