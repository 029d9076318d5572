export const membersSettings = {};
