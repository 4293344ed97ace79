/** The callback arguments that react-native-worklets' Babel plugin converts without a directive. */
const WORKLET_ARGUMENT_INDICES = new Map([
  ['useAnimatedProps', [0]],
  ['useAnimatedReaction', [0, 1]],
  ['useAnimatedScrollHandler', [0]],
  ['useAnimatedStyle', [0]],
  ['useDerivedValue', [0]],
  ['useFrameCallback', [0]],
  ['withDecay', [1]],
  ['withRepeat', [3]],
  ['withSpring', [2]],
  ['withTiming', [2]],
  ['runOnUI', [0]],
  ['runOnUIAsync', [0]],
  ['runOnUISync', [0]],
  ['scheduleOnUI', [0]],
  ['runOnRuntimeAsync', [1]],
  ['scheduleOnRuntime', [1]],
]);

const GESTURE_CALLBACK_PATTERN = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
const FUNCTION_TYPES = ['FunctionDeclaration', 'FunctionExpression', 'ArrowFunctionExpression'];

function isFunction(node) {
  return FUNCTION_TYPES.includes(node?.type);
}

/** `block` is a program or a function body. */
function hasWorkletDirective(block) {
  return Array.isArray(block.body) && block.body.some(({ directive }) => directive === 'worklet');
}

/** Returns `name` for both `name()` and `object.name()`, and undefined for any other node. */
function getCalleeName(node) {
  if (node?.type !== 'CallExpression') return undefined;
  return node.callee.name ?? node.callee.property?.name;
}

/** Returns every call of the method chain that contains `call`, from the last to the first. */
function listChainedCalls(call) {
  let lastCall = call;
  while (lastCall.parent.object === lastCall && lastCall.parent.parent.callee === lastCall.parent) {
    lastCall = lastCall.parent.parent;
  }
  const calls = [];
  for (let node = lastCall; node?.type === 'CallExpression'; node = node.callee.object) {
    calls.push(node);
  }
  return calls;
}

function isUiThreadGestureCall(call) {
  if (!GESTURE_CALLBACK_PATTERN.test(getCalleeName(call))) return false;
  const calls = listChainedCalls(call);
  const runsOnJsThread = calls.some(
    (node) => getCalleeName(node) === 'runOnJS' && node.arguments[0]?.value === true,
  );
  return calls.at(-1).callee.object?.name === 'Gesture' && !runsOnJsThread;
}

function isWorkletArgument(node) {
  const call = node.parent;
  if (call.type !== 'CallExpression' || !call.arguments.includes(node)) return false;
  const indices = WORKLET_ARGUMENT_INDICES.get(getCalleeName(call)) ?? [];
  return indices.includes(call.arguments.indexOf(node)) || isUiThreadGestureCall(call);
}

/** The file directive reaches top-level functions and those in plain top-level object literals. */
function isCoveredByFileDirective(functionNode) {
  let ancestor = functionNode.parent;
  while (/^(Export\w+|Variable\w+|ObjectExpression|Property)$/.test(ancestor.type)) {
    ancestor = ancestor.parent;
  }
  return ancestor.type === 'Program' && hasWorkletDirective(ancestor);
}

function isPassedByNameAsWorklet(functionNode, sourceCode) {
  const declaration = functionNode.id ? functionNode : functionNode.parent;
  const variable = sourceCode
    .getDeclaredVariables(declaration)
    .find(({ name }) => name === declaration.id?.name);
  return variable?.references.some(({ identifier }) => isWorkletArgument(identifier)) ?? false;
}

function isWorklet(functionNode, sourceCode) {
  return (
    hasWorkletDirective(functionNode.body) ||
    isCoveredByFileDirective(functionNode) ||
    isWorkletArgument(functionNode) ||
    isPassedByNameAsWorklet(functionNode, sourceCode)
  );
}

/** A function nested in a worklet is serialized as part of that worklet's code. */
function isInsideWorklet(node, sourceCode) {
  return sourceCode
    .getAncestors(node)
    .some((ancestor) => isFunction(ancestor) && isWorklet(ancestor, sourceCode));
}

module.exports = { getCalleeName, hasWorkletDirective, isFunction, isInsideWorklet, isWorklet };
