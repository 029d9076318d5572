/** Why the app asks. The system shows these, so they go into the phone builds' settings and not into the bundle. */
export const permissions = {
  photos: 'Choose photos for your ads.',
  camera: 'Take photos for your ads.',
  location: 'Show the places nearest to you.',
} as const;
