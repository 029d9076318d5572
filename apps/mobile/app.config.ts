import type { ExpoConfig } from 'expo/config';

export default {
  name: 'City Guide',
  slug: 'city-guide',
  scheme: 'cityguide',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }]],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
