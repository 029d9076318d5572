/** Android also hands the sign-in's return address to the router. The open Sign-in screen is what reads it. */
export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }) =>
  !initial && path.includes('auth/callback') ? null : path;
