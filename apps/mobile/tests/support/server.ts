import { ApiFailure } from '@/services/api-failure';

type Answer = object | ((input: { params?: object; query?: object; body?: object }) => unknown);

let answers: Record<string, Answer> = {};

/** Stands in for the API client. A route that was given no answer behaves as if offline. */
export const request = jest.fn(async (route: string, input = {}) => {
  const answer = answers[route] ?? new ApiFailure('offline');
  const reply: unknown = typeof answer === 'function' ? await answer(input) : answer;
  if (reply instanceof Error) throw reply;
  return reply;
});

export function serve(routes: Record<string, Answer>) {
  answers = { ...answers, ...routes };
}

export function resetServer() {
  answers = {};
  request.mockClear();
}

export function bodiesSentTo(route: string) {
  return request.mock.calls.filter(([called]) => called === route).map(([, input]) => input.body);
}
