export const reportTargetTypes = ['ad', 'comment', 'review', 'vacancy', 'resume'] as const;
export type ReportTargetType = (typeof reportTargetTypes)[number];

export const reportReasons = ['scam', 'prohibited', 'offensive', 'spam', 'misleading', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const maxReportNoteLength = 500;
