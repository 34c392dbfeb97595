// Node's default. Jest's is 100 frames.
Error.stackTraceLimit = 10;

// Firestore's Node SDKs format a stack for each request, so their stacks skip the source maps.
const formatMappedStack = Error.prepareStackTrace;
Error.prepareStackTrace = (error, frames) =>
  /@google-cloud|@grpc/.test(frames[0]?.getFileName())
    ? [error, ...frames].join('\n    at ')
    : formatMappedStack(error, frames);

// React's development build captures a stack for each element, for debuggers.
const ELEMENT_STACK = new Error('react-stack-top-frame');
global.Error = new Proxy(Error, {
  apply: (createError, _this, parameters) =>
    parameters[0] === ELEMENT_STACK.message ? ELEMENT_STACK : createError(...parameters),
});
