import type { Reporting } from '@/lib/member/member.types';
import { useBlockMemberMutation, useSendReportMutation } from '@/lib/member/reports.service';

export function useReporting(): Reporting {
  const [sendReport] = useSendReportMutation();
  const [blockMember] = useBlockMemberMutation();
  return {
    report: (input) => sendReport(input).unwrap(),
    block: (memberId) => blockMember(memberId).unwrap(),
  };
}
