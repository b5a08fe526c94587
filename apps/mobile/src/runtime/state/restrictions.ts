import type { Restrictions } from '@fleet/recorder';
import type { SettingsPage } from '../../services';

/** Restricted motion shows as that permission's status. */
export type RestrictionName = Exclude<keyof Restrictions, 'motion_restricted'>;

interface Rule {
  name: RestrictionName;
  /** What becomes of the next trip while the restriction applies. */
  nextTrip: 'missed' | 'at_risk' | 'safe';
  /** Where the driver lifts it. Left out if they cannot, or if no app may open that page. */
  page?: SettingsPage;
  /** While one of these applies, the reading says nothing about this setting. */
  maskedBy?: RestrictionName[];
}

/** The gravest come first. */
const RULES: Rule[] = [
  { name: 'play_services_missing', nextTrip: 'missed', page: 'playServices' },
  { name: 'location_off', nextTrip: 'missed', page: 'location' },
  { name: 'background_restricted', nextTrip: 'missed', page: 'app' },
  {
    name: 'location_accuracy_off',
    nextTrip: 'at_risk',
    page: 'location',
    maskedBy: ['play_services_missing', 'location_off'],
  },
  { name: 'battery_saver', nextTrip: 'at_risk', page: 'batterySaver' },
  { name: 'battery_optimised', nextTrip: 'at_risk', page: 'app' },
  { name: 'low_power_mode', nextTrip: 'at_risk' },
  {
    name: 'refresh_off',
    nextTrip: 'at_risk',
    page: 'app',
    maskedBy: ['low_power_mode', 'refresh_restricted'],
  },
  { name: 'refresh_restricted', nextTrip: 'at_risk' },
  // It takes months without opening the app.
  { name: 'hibernation', nextTrip: 'safe', page: 'app' },
];

export interface PhoneSetting extends Rule {
  applies: boolean;
}

/** The settings that this phone has, gravest first. */
export function phoneSettings(restrictions: Restrictions): PhoneSetting[] {
  return RULES.flatMap((rule) => {
    const applies = restrictions[rule.name];
    const isMasked = rule.maskedBy?.some((name) => restrictions[name]);
    return applies === undefined || isMasked ? [] : [{ ...rule, applies }];
  });
}
