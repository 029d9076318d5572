export const membersTexts = {};
