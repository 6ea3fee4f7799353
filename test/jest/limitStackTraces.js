// React records a stack trace for every element and Jest for every test and assertion, with up to
// 100 frames each.
Error.stackTraceLimit = 8;
