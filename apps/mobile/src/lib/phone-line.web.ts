// A browser cannot tell whether a dialler exists, so it offers both calling and copying.
export const canPlaceCalls = async () => true;

export const placeCall = async (dialString: string) => window.open(`tel:${dialString}`, '_self');

export const startText = async (phone: string) => window.open(`sms:${phone}`, '_self');
