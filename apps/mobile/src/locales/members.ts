import { account } from './en/account';
import { jobs } from './en/jobs';
import { tickets } from './en/tickets';

export const membersTexts = { account, jobs, tickets };
