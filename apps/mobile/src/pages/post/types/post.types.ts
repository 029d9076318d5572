export type PhotoSource = 'library' | 'camera';

export type Transfer = { progress: number; failure?: string };
