import { z } from 'zod';
import type { City } from '../common/city';
import { blankable, textField } from '../common/fields';
import { momentSchema } from '../common/moment';
import { pageQuerySchema } from '../common/paging';
import { phoneField } from '../common/phone';
import { say } from '../texts/translator';
import { RESUME_STATUSES, VACANCY_STATUSES } from './job-states';
import { salaryField } from './salary';

const lineField = textField({ min: 2, max: 80 });
const storyField = textField({ min: 1, max: 3000, multiline: true });

// In an edit, only the server can tell whether a phone that cannot exist is the stored one.
export const vacancyInputSchema = (city: City, isEdit = false) =>
  z
    .object({
      title: lineField,
      employerName: lineField,
      salaryFrom: salaryField(city),
      salaryTo: salaryField(city),
      description: storyField,
      phone: phoneField(city.phoneRegion, () => isEdit),
    })
    .refine(
      ({ salaryFrom: from, salaryTo: to }) =>
        typeof from !== 'number' || typeof to !== 'number' || from <= to,
      {
        path: ['salaryTo'],
        error: () => say('faults:reversedRange'),
        // Checked beside the other fields' faults, so that a refusal names all at once.
        when: ({ value }) => typeof value === 'object' && value !== null,
      },
    );
export type VacancyInput = z.output<ReturnType<typeof vacancyInputSchema>>;

export const resumeInputSchema = (city: City, isEdit = false) =>
  z.object({
    position: lineField,
    salaryWanted: salaryField(city),
    experience: storyField,
    phone: phoneField(city.phoneRegion, () => isEdit),
  });
export type ResumeInput = z.output<ReturnType<typeof resumeInputSchema>>;

const searchSchema = pageQuerySchema.extend({ q: blankable(textField({ max: 100 })) });

/** A post that names no salary matches no salary filter. */
export const vacancyQuerySchema = (city: City) => searchSchema.extend({ salaryMin: salaryField(city) });
export const resumeQuerySchema = (city: City) => searchSchema.extend({ salaryMax: salaryField(city) });

export const vacancyCardSchema = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  employerName: z.string(),
  salaryFrom: z.number().nullable(),
  salaryTo: z.number().nullable(),
  publishedAt: momentSchema.nullable(),
});
export type VacancyCard = z.input<typeof vacancyCardSchema>;

export const vacancySchema = vacancyCardSchema.extend({
  description: z.string(),
  phone: z.string(),
  phoneText: z.string(),
  status: z.enum(VACANCY_STATUSES),
  revision: z.number(),
  expiresAt: momentSchema.nullable(),
  /** Why a moderator closed it. */
  rejectionReason: z.string().nullable(),
});
export type Vacancy = z.input<typeof vacancySchema>;

export const resumeCardSchema = z.object({
  id: z.string(),
  userId: z.string(),
  authorName: z.string(),
  position: z.string(),
  salaryWanted: z.number().nullable(),
  updatedAt: momentSchema,
});
export type ResumeCard = z.input<typeof resumeCardSchema>;

export const resumeSchema = resumeCardSchema.extend({
  experience: z.string(),
  phone: z.string(),
  phoneText: z.string(),
  status: z.enum(RESUME_STATUSES),
  revision: z.number(),
  /** Why a moderator hid it. Its owner can then only delete it. */
  rejectionReason: z.string().nullable(),
});
export type Resume = z.input<typeof resumeSchema>;
