import type { Resume, ResumeCard, Vacancy, VacancyCard } from '@city-guide/contract/members/jobs';

export type JobKind = 'vacancy' | 'resume';
export type JobCard = VacancyCard | ResumeCard;
export type JobPost = Vacancy | Resume;
export type JobTarget = { kind: JobKind; id: string };
