// Everything that needs zod or the phone metadata, some 120 kB gzipped. Reach it through `useRules()`:
// whatever two routes import directly goes into the web entry.
export { adInputSchema } from '@city-guide/contract/board/ad-input';
export { adFiltersSchema, filtersToQuery } from '@city-guide/contract/board/filters';
export { displayPhone } from '@city-guide/contract/common/phone';
export { fieldFaultsOf } from '@city-guide/contract/common/problem';
export { commentInputSchema } from '@city-guide/contract/guide/comments';
export { reviewInputSchema } from '@city-guide/contract/guide/reviews';
export { resumeInputSchema, vacancyInputSchema } from '@city-guide/contract/members/jobs';
export { salaryField } from '@city-guide/contract/members/salary';
export { zodResolver } from '@hookform/resolvers/zod';
