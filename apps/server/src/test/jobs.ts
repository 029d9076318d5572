import type { TestServer } from './server';

export const vacancy = (fields = {}) => ({
  title: 'Lorry driver',
  employerName: 'Sample Haulage',
  salaryFrom: 2800,
  salaryTo: 3400,
  description: 'Day routes around the city.',
  phone: '+1 202 555 0142',
  ...fields,
});

export const resume = (fields = {}) => ({
  position: 'Welder',
  salaryWanted: 3000,
  experience: 'Eight years in a shipyard.',
  phone: '+1 202 555 0142',
  ...fields,
});

export async function newEmployer(server: TestServer) {
  const member = await server.member();
  await server.ok('PATCH', '/me', { token: member.token, body: { isEmployer: true } });
  return member;
}
