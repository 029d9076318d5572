// A browser cannot tell whether a dialler exists, so it offers both calling and copying.
export const canPlaceCalls = async () => true;

export const placeCall = async (dialString: string) => window.open(`tel:${dialString}`, '_self');
