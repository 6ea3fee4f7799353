import { typesetInlineTex } from './typesetInlineTex';

// A digit is half an em wide.
it.each([
  ['keeps a short equation whole', '123456 = 654321', 1],
  ['splits a long equation before its relation', '1234567890 = 1234567890', 2],
  ['keeps a short left side with its relation', 'L = 1234567890 = 1234567890', 2],
])('%s', (_description, tex, expectedPartCount) => {
  expect(typesetInlineTex(tex)).toHaveLength(expectedPartCount);
});
