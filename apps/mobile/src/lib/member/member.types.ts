import type { ReportInput } from '@city-guide/contract/members/reports';

/** What a member can do about another's post. Each rejects when the server refuses. */
export type Reporting = {
  report: (input: ReportInput) => Promise<unknown>;
  block: (memberId: string) => Promise<unknown>;
};
