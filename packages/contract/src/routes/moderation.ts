import { z } from 'zod';
import { approvalSchema, rejectionSchema, takeDownSchema } from '../board/ad-input';
import { ownAdSchema } from '../board/views';
import { pageOf, pageQuerySchema } from '../common/paging';
import { queueItemSchema } from '../members/queue';
import { reportInputSchema } from '../members/reports';
import type { Routes } from './route';

export const moderationRoutes = {
  'POST /reports': { summary: 'Report a post', body: reportInputSchema },
  'GET /backoffice/queue': {
    summary: 'Reported posts, then those that wait for review',
    query: pageQuerySchema,
    reply: pageOf(queueItemSchema),
  },
  'POST /backoffice/ads/:id/approve': {
    summary: 'Approve an ad, or its waiting edit',
    body: approvalSchema.extend({
      moveTo: z.string().max(100).optional().describe('Another place for the ad, such as goods/kids'),
    }),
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
