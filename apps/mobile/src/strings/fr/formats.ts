import type { Catalogue } from '../Catalogue';

export const formats: Catalogue['formats'] = {
  distance: { km: '{{value}}\u00A0km', miles: '{{value}}\u00A0mi' },
  speed: { km: '{{value}}\u00A0km/h', miles: '{{value}}\u00A0mph' },
  seconds: '{{value}}\u00A0s',
  minutes: '{{value}}\u00A0min',
  hours: '{{value}}\u00A0h',
  range: '{{from}} – {{to}}',
  today: 'Aujourd’hui',
  yesterday: 'Hier',
  moment: {
    yesterday: 'hier à {{time}}',
    today: 'aujourd’hui à {{time}}',
    tomorrow: 'demain à {{time}}',
    otherDay: 'le {{day}} à {{time}}',
  },
};
