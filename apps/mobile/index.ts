import './src/lib/intl/polyfills';
import 'expo-router/entry';
