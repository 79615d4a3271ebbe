import { describeError } from './describeError';

it('appends the message of the cause', () => {
  expect(describeError(new Error('outer', { cause: new Error('inner') }))).toBe('outer: inner');
});

it('lists the errors of an AggregateError without a message', () => {
  expect(describeError(new AggregateError([new Error('IPv6'), new Error('IPv4')]))).toBe(
    'IPv6; IPv4',
  );
});
