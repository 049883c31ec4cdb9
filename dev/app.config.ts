import { expo } from '../app.json';

// Config plugins apply only to native builds, which use the root config.
export default {
  ...expo,
  icon: `../${expo.icon}`,
  android: { package: expo.android.package },
  plugins: [],
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: `../${expo.icon}` },
};
