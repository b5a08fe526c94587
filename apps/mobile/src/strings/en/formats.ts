export const formats = {
  distance: { km: '{{value}}\u00A0km', miles: '{{value}}\u00A0mi' },
  speed: { km: '{{value}}\u00A0km/h', miles: '{{value}}\u00A0mph' },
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
