import type { TextInputProps } from 'react-native';

const LINE: TextInputProps = {};
const STORY: TextInputProps = { multiline: true };
const SALARY: TextInputProps = { inputMode: 'numeric' };
const PHONE: TextInputProps = { inputMode: 'tel', autoComplete: 'tel' };

/** Each form's fields, in order. Their rules are the contract's. */
export const JOB_FIELDS = {
  vacancy: [
    ['title', LINE],
    ['employerName', LINE],
    ['salaryFrom', SALARY],
    ['salaryTo', SALARY],
    ['description', STORY],
    ['phone', PHONE],
  ],
  resume: [
    ['position', LINE],
    ['salaryWanted', SALARY],
    ['experience', STORY],
    ['phone', PHONE],
  ],
} as const;
