import type { City } from '../common/city';
import { pageOf } from '../common/paging';
import { keyHeadersSchema, ownPostsQuerySchema, seenQuerySchema } from '../common/repeats';
import {
  resumeCardSchema,
  resumeInputSchema,
  resumeQuerySchema,
  resumeSchema,
  vacancyCardSchema,
  vacancyInputSchema,
  vacancyQuerySchema,
  vacancySchema,
} from '../members/jobs';
import type { Routes } from './route';

export const jobRoutes = {
  'GET /vacancies': {
    summary: 'Find vacancies',
    query: vacancyQuerySchema,
    reply: pageOf(vacancyCardSchema),
  },
  'GET /vacancies/:id': { summary: 'A vacancy', reply: vacancySchema },
  'GET /me/vacancies': {
    summary: "The member's own vacancies",
    query: ownPostsQuerySchema,
    reply: pageOf(vacancySchema),
  },
  'POST /vacancies': {
    summary: 'Post a vacancy',
    headers: keyHeadersSchema,
    body: vacancyInputSchema,
    reply: vacancySchema,
    creates: true,
  },
  'PUT /vacancies/:id': {
    summary: 'Edit a vacancy',
    query: seenQuerySchema,
    body: (city: City) => vacancyInputSchema(city, true),
    reply: vacancySchema,
  },
  'POST /vacancies/:id/close': { summary: 'Close a vacancy', reply: vacancySchema },
  'DELETE /vacancies/:id': { summary: 'Delete a vacancy' },

  'GET /resumes': {
    summary: 'Find résumés, as an employer',
    query: resumeQuerySchema,
    reply: pageOf(resumeCardSchema),
  },
  'GET /resumes/:id': { summary: 'A résumé', reply: resumeSchema },
  'GET /me/resumes': {
    summary: "The member's own résumés",
    query: ownPostsQuerySchema,
    reply: pageOf(resumeSchema),
  },
  'POST /resumes': {
    summary: 'Post a résumé',
    headers: keyHeadersSchema,
    body: resumeInputSchema,
    reply: resumeSchema,
    creates: true,
  },
  'PUT /resumes/:id': {
    summary: 'Edit a résumé',
    query: seenQuerySchema,
    body: (city: City) => resumeInputSchema(city, true),
    reply: resumeSchema,
  },
  'POST /resumes/:id/hide': { summary: 'Hide a résumé', reply: resumeSchema },
  'POST /resumes/:id/show': { summary: 'Show a hidden résumé', reply: resumeSchema },
  'DELETE /resumes/:id': { summary: 'Delete a résumé' },
} satisfies Routes;
