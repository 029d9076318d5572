/** Why the app asks. The system shows these, so they go into the phone builds' settings and not into the bundle. */
export const permissions = {
  photos: 'Choose photos for your ads.',
  camera: 'Take photos for your ads.',
  location: 'Show the places nearest to you.',
  motion:
    'Motion sensing comes with the location service that finds places near you. The app does not read your motion or activity.',
} as const;
