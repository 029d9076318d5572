import { approvalSchema, rejectionSchema, takeDownSchema } from '../board/ad-input';
import { ownAdSchema } from '../board/views';
import { reportInputSchema } from '../members/reports';
import type { Routes } from './route';

export const moderationRoutes = {
  'POST /reports': { summary: 'Report a post', body: reportInputSchema },
  'POST /backoffice/ads/:id/approve': {
    summary: 'Approve an ad, or its waiting edit',
    body: approvalSchema,
    reply: ownAdSchema,
  },
  'POST /backoffice/ads/:id/reject': {
    summary: 'Reject an ad, or its waiting edit',
    body: rejectionSchema,
    reply: ownAdSchema,
  },
  'POST /backoffice/ads/:id/take-down': {
    summary: 'Take a public ad down',
    body: takeDownSchema,
    reply: ownAdSchema,
  },
} satisfies Routes;
