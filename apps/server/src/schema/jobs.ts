import type { Resume, Vacancy } from '@city-guide/contract/members/jobs';
import type { Generated } from 'kysely';
import type { Keyed } from './keyed';

type JobPost = Keyed & {
  id: string;
  memberId: string;
  phone: string;
  terms: string;
  revision: Generated<number>;
  rejectionReason: string | null;
  createdAt: Date;
  updatedAt: Date;
};

export type JobTables = {
  vacancies: JobPost & {
    title: string;
    employerName: string;
    salaryFrom: number | null;
    salaryTo: number | null;
    description: string;
    status: Vacancy['status'];
    publishedAt: Date | null;
    expiresAt: Date | null;
  };
  resumes: JobPost & {
    position: string;
    salaryWanted: number | null;
    experience: string;
    status: Resume['status'];
  };
};
