module.exports = (api) => {
  if (api.env('production') && URL.parse(process.env.FLEET_API_URL)?.protocol !== 'https:') {
    throw new Error('A release build needs FLEET_API_URL set to the https address of the API.');
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['FLEET_API_URL', 'FLEET_SENTRY_DSN'] },
      ],
      // zod uses `export * as`, which React Native's preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
