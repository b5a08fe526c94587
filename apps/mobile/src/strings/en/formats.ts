export const formats = {
  km: '{{value}}\u00A0km',
  kmh: '{{value}}\u00A0km/h',
  seconds: '{{value}}\u00A0s',
  minutes: '{{value}}\u00A0min',
  hours: '{{value}}\u00A0h',
  range: '{{from}} – {{to}}',
  today: 'Today',
  yesterday: 'Yesterday',
  moment: {
    yesterday: 'yesterday at {{time}}',
    today: 'today at {{time}}',
    tomorrow: 'tomorrow at {{time}}',
    otherDay: 'on {{day}} at {{time}}',
  },
} as const;
