import * as rules from './all';

export const loadRules = async () => rules;

/** The contract's input rules. On a phone they are part of the one bundle. */
export const useRules = () => rules;
