/** A phone's navigators keep covered screens as they were without help. */
export const keepCovered = { stack: {}, stackScreen: {}, tabs: {} };
