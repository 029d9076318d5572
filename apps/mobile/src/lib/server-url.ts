import { serverOrigin } from './server-address';

/** Makes a server-relative address absolute, and leaves any other as it is. */
export const serverUrl = (address: string) => (address.startsWith('/') ? serverOrigin + address : address);
