import { z } from 'zod';
import { citySchema } from '../common/city';
import { pageOf, pageQuerySchema } from '../common/paging';
import { keyHeadersSchema, seenQuerySchema } from '../common/repeats';
import { adSlotSchema } from '../guide/banners';
import { commentInputSchema, commentSchema, commentsQuerySchema } from '../guide/comments';
import {
  leisureCollectionSchema,
  organisationSchema,
  organisationsQuerySchema,
  organisationSummarySchema,
  pinsQuerySchema,
  placeCategorySchema,
  placePinSchema,
  promotionSchema,
  promotionsQuerySchema,
} from '../guide/directory';
import { emergencyNumberSchema } from '../guide/emergency';
import { cityEventSchema, eventListingSchema, eventsQuerySchema } from '../guide/events';
import { forecastSchema } from '../guide/forecast';
import { frontPageSchema } from '../guide/home';
import { importQuerySchema, importReportSchema } from '../guide/import-report';
import {
  hideStorySchema,
  newsQuerySchema,
  showStorySchema,
  storySchema,
  storySummarySchema,
} from '../guide/news';
import { photoReportSchema, photoReportSummarySchema } from '../guide/photo-reports';
import {
  ownReviewSchema,
  ownReviewsQuerySchema,
  reviewInputSchema,
  reviewSchema,
  reviewsQuerySchema,
} from '../guide/reviews';
import type { Routes } from './route';

export const guideRoutes = {
  'GET /city': { summary: "The city's name, time zone, currency and locale", reply: citySchema },
  'GET /texts': {
    summary: "The app's texts, where they differ from the English that it carries",
    reply: z.object({ locale: z.string(), texts: z.record(z.string(), z.looseObject({})) }),
  },
  'GET /home': { summary: 'All that Home shows', reply: frontPageSchema },
  'GET /news': {
    summary: 'Stories, latest first',
    query: newsQuerySchema,
    reply: pageOf(storySummarySchema),
  },
  'GET /news/:id': { summary: 'A story', reply: storySchema },
  'GET /events': { summary: "A day's events", query: eventsQuerySchema, reply: pageOf(eventListingSchema) },
  'GET /events/:id': { summary: 'An event, with its sessions from today on', reply: cityEventSchema },
  'GET /organisation-categories': {
    summary: "The directory's categories",
    reply: pageOf(placeCategorySchema),
  },
  'GET /organisations': {
    summary: 'Find places, by name or by distance',
    query: organisationsQuerySchema,
    reply: pageOf(organisationSummarySchema),
  },
  'GET /organisation-pins': {
    summary: 'The pins of a map area',
    query: pinsQuerySchema,
    reply: pageOf(placePinSchema),
  },
  'GET /organisations/:id': { summary: 'A place, with its offers', reply: organisationSchema },
  'GET /promotions': {
    summary: 'Current offers',
    query: promotionsQuerySchema,
    reply: pageOf(promotionSchema),
  },
  'GET /leisure-collections': {
    summary: 'Collections of places',
    query: pageQuerySchema,
    reply: pageOf(leisureCollectionSchema),
  },
  'GET /photo-reports': {
    summary: 'Photo reports, latest first',
    query: pageQuerySchema,
    reply: pageOf(photoReportSummarySchema),
  },
  'GET /photo-reports/:id': { summary: 'A photo report', reply: photoReportSchema },
  'GET /emergency-numbers': { summary: 'Emergency numbers', reply: pageOf(emergencyNumberSchema) },
  'GET /forecast': { summary: "The week's forecast", reply: forecastSchema },
  'GET /ad-slots': { summary: 'Banners', reply: pageOf(adSlotSchema) },

  'GET /comments': {
    summary: 'Comments, latest first',
    query: commentsQuerySchema,
    reply: pageOf(commentSchema),
  },
  'POST /comments': {
    summary: 'Post a comment',
    headers: keyHeadersSchema,
    body: commentInputSchema,
    reply: commentSchema,
    creates: true,
  },
  'DELETE /comments/:id': { summary: 'Delete an own comment' },
  'GET /reviews': {
    summary: 'Reviews, latest first',
    query: reviewsQuerySchema,
    reply: pageOf(reviewSchema),
  },
  'GET /me/reviews': {
    summary: "The member's own reviews",
    query: ownReviewsQuerySchema,
    reply: pageOf(ownReviewSchema),
  },
  'PUT /reviews': {
    summary: 'Write or replace a review',
    query: seenQuerySchema,
    body: reviewInputSchema,
    reply: reviewSchema,
  },
  'DELETE /reviews/:id': { summary: 'Delete an own review' },
  'GET /me/favourites': { summary: 'Favourite places', reply: pageOf(organisationSummarySchema) },
  'PUT /me/favourites/:id': { summary: 'Add a favourite place' },
  'DELETE /me/favourites/:id': { summary: 'Remove a favourite place' },

  'POST /backoffice/feed': {
    summary: "Import the provider's JSON feed",
    query: importQuerySchema,
    reply: importReportSchema,
  },
  'POST /backoffice/feed/news': {
    summary: 'Import news from RSS, Atom or JSON Feed',
    reply: importReportSchema,
  },
  'POST /backoffice/news/:id/hide': {
    summary: 'Hide a story, also from later imports',
    body: hideStorySchema,
  },
  'POST /backoffice/news/:id/show': { summary: 'Show a hidden story again', body: showStorySchema },
  'GET /feed/schema.json': { summary: "The provider feed's JSON Schema", reply: z.looseObject({}) },
} satisfies Routes;
