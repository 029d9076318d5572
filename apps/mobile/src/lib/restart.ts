import { reloadAppAsync } from 'expo';

/** Starts afresh. In a browser that also fetches again a part of the app that failed to arrive. */
export const restart = () => void reloadAppAsync();
