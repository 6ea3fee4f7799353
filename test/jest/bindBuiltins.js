const vm = require('node:vm');

const BUILTINS =
  'Array, Boolean, Error, JSON, Map, Math, Number, Object, Reflect, RegExp, Set, String, Symbol, WeakMap, parseFloat, parseInt';

/** Declares lexical aliases in a Jest sandbox, where each lookup on the global object is slow. */
function bindBuiltins(context) {
  vm.runInContext(`const { ${BUILTINS} } = globalThis;`, context);
}

module.exports = { bindBuiltins };
