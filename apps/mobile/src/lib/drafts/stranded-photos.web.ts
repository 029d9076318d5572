// A browser keeps nothing of a file chooser whose page has gone.
export const notePickingFor = async () => {};

export const findStrandedPhotos = async () => undefined;

export const takeStrandedPhotos = () => [];
