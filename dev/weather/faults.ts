import type { FastifyReply } from 'fastify';

export interface RawAnswer {
  status: number;
  type: string;
  body: string;
}

export function problem(status: number, name: string): RawAnswer {
  const body = JSON.stringify({
    type: `https://api.weather.gov/problems/${name}`,
    title: name,
    status,
  });
  return { status, type: 'application/problem+json', body };
}

/** The ways in which the real service fails. `hang` never answers. */
export const FAULTS = {
  500: problem(500, 'UnexpectedProblem'),
  404: problem(404, 'NotFound'),
  429: problem(429, 'TooManyRequests'),
  403: { status: 403, type: 'text/html', body: '<html><body><h1>Access Denied</h1></body></html>' },
  cutOff: {
    status: 200,
    type: 'application/geo+json',
    body: '{"type":"Feature","properties":{"upd',
  },
  hang: 'hang',
} as const;

export type Fault = RawAnswer | 'hang';

export function answerWith(reply: FastifyReply, fault: Fault): FastifyReply {
  return fault === 'hang'
    ? reply.hijack()
    : reply.code(fault.status).type(fault.type).send(fault.body);
}
