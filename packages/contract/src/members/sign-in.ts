/** What the app and the server agree on for the OAuth code flow with PKCE. */
export const oauthClientId = 'city-guide-app';
export const authorizePath = '/api/auth/oauth2/authorize';
export const tokenPath = '/api/auth/oauth2/token';
export const returnPath = '/auth/callback';
export const appReturnAddress = 'cityguide://auth/callback';
