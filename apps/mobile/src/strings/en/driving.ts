export const driving = {
  event: {
    harsh_brake: 'Harsh braking',
    harsh_accel: 'Harsh acceleration',
    harsh_turn: 'Harsh cornering',
    speeding: 'Speeding',
    phone_handling: 'Phone handling',
    call: 'Call',
  },
  intensity: { low: 'Low', medium: 'Medium', high: 'High' },
  context: {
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
} as const;
