export const guideTexts = {};
