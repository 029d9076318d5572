// Pinned at 1.5, which has no types: the binaries of 1.6 crash Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
  export function waitForLock(fileDescriptor: number): Promise<void>;
}
