import type { TracePanel } from '../disputes/tracePanels.ts';
import type { Language } from '../locale/language.ts';
import type { TripContext } from '../stats/tripContexts.ts';
import type { EventType, Intensity } from '../trips/drivingEvent.ts';
import type { DisputeReason } from '../trips/eventDispute.ts';

interface Labels {
  events: Record<EventType, string>;
  intensities: Record<Intensity, string>;
  contexts: Record<TripContext, string>;
  disputeReasons: Record<DisputeReason, string>;
  tracePanels: Record<TracePanel['name'], string>;
}

/** What a driver in the app and a manager on the web must call by the same name. */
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
      fluid: 'Fluid traffic',
      dense: 'Dense traffic',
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
