// On a phone, a worklet is serialized as its code plus a copy of the outer values that it names.
// In a browser and in Node it is an ordinary function, so no test there shows these mistakes.

const { isJsThreadFunction } = require('./resolution');
const {
  getCalleeName,
  hasWorkletDirective,
  isFunction,
  isInsideWorklet,
  isWorklet,
} = require('./syntax');

const JS_THREAD_SCHEDULERS = ['scheduleOnRN', 'runOnJS'];
const JS_THREAD_GLOBALS = [
  'AbortController',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'structuredClone',
];
const MUTATING_METHOD_PATTERN = /^(add|clear|delete|fill|pop|push|set|shift|sort|splice|unshift)$/;

function createRule(messages, create) {
  return { meta: { type: 'problem', schema: [], messages }, create };
}

/** Returns a visitor that calls `callback` for each outer value that a worklet names. */
function visitCapturedReferences({ sourceCode }, callback) {
  return {
    ':function'(worklet) {
      if (!isWorklet(worklet, sourceCode) || isInsideWorklet(worklet, sourceCode)) return;
      for (const reference of sourceCode.getScope(worklet).through) {
        const isType =
          !reference.isValueReference || reference.identifier.parent.type === 'TSTypeQuery';
        if (!isType) callback(reference, worklet);
      }
    },
  };
}

function reportIdentifier(context, identifier, messageId) {
  context.report({ node: identifier, messageId, data: { name: identifier.name } });
}

function isMutation({ identifier }) {
  let target = identifier;
  while (target.parent.object === target) target = target.parent;
  const { parent } = target;
  if (parent.callee === target) return MUTATING_METHOD_PATTERN.test(target.property?.name);
  return (
    parent.type === 'UpdateExpression' ||
    (parent.type === 'AssignmentExpression' && parent.left === target)
  );
}

/** The closure is copied where the worklet is defined, and worklet declarations are not hoisted. */
function isCapturedBeforeDefinition(variable, worklet, sourceCode) {
  const { node, type } = variable.defs.at(-1);
  if (type === 'Parameter') return false;
  const isHoisted = type === 'FunctionName' && !isWorklet(node, sourceCode);
  const sharesScope =
    variable.scope.variableScope === sourceCode.getScope(worklet).upper.variableScope;
  return sharesScope && !isHoisted && node !== worklet && node.range[1] > worklet.range[0];
}

const requireFileDirective = createRule(
  { missingDirective: "A file with functions in this directory must start with 'worklet'." },
  (context) => {
    let hasFunction = false;
    return {
      ':function'() {
        hasFunction = true;
      },
      'Program:exit'(program) {
        if (hasFunction && !hasWorkletDirective(program)) {
          context.report({ loc: { line: 1, column: 0 }, messageId: 'missingDirective' });
        }
      },
    };
  },
);

const statelessFile = createRule(
  {
    classDefinition: 'A worklet file cannot define a class, because instances cannot be copied.',
    moduleState: '`{{name}}` is module state. Each runtime would change its own copy.',
    unconvertedFunction: "The file directive does not reach this function. Add 'worklet' to it.",
  },
  (context) => {
    const { sourceCode } = context;
    if (!hasWorkletDirective(sourceCode.ast)) return {};
    return {
      'ClassDeclaration, ClassExpression'(node) {
        context.report({ node, messageId: 'classDefinition' });
      },
      ':matches(Program, ExportNamedDeclaration) > VariableDeclaration'(declaration) {
        for (const variable of sourceCode.getDeclaredVariables(declaration)) {
          if (declaration.kind !== 'const' || variable.references.some(isMutation)) {
            reportIdentifier(context, variable.identifiers[0], 'moduleState');
          }
        }
      },
      ':function'(node) {
        // A callback of a top-level call runs once, at import, and is never serialized.
        const runsAtImport = sourceCode
          .getAncestors(node)
          .some(({ type }) => type === 'CallExpression');
        if (!runsAtImport && !isWorklet(node, sourceCode) && !isInsideWorklet(node, sourceCode)) {
          context.report({ node, messageId: 'unconvertedFunction' });
        }
      },
    };
  },
);

const validClosure = createRule(
  {
    assignment: "Assigning to `{{name}}` changes only the worklet's copy.",
    defaultParameter: 'A default parameter is evaluated before `{{name}}` is in scope.',
    missingGlobal: '`{{name}}` cannot be used in a worklet.',
    useBeforeDefinition: '`{{name}}` must be defined before the worklet that names it.',
  },
  (context) =>
    visitCapturedReferences(context, (reference, worklet) => {
      const { identifier, resolved: variable } = reference;
      const isGlobal = variable === null || variable.defs.length === 0;
      if (isGlobal) {
        if (JS_THREAD_GLOBALS.includes(identifier.name)) {
          reportIdentifier(context, identifier, 'missingGlobal');
        }
      } else if (identifier.range[0] < worklet.body.range[0]) {
        reportIdentifier(context, identifier, 'defaultParameter');
      } else if (reference.isWrite()) {
        reportIdentifier(context, identifier, 'assignment');
      } else if (isCapturedBeforeDefinition(variable, worklet, context.sourceCode)) {
        reportIdentifier(context, identifier, 'useBeforeDefinition');
      }
    }),
);

const callOnlyWorklets = createRule(
  { jsThreadCall: '`{{name}}` is not a worklet. Make it one, or pass it to scheduleOnRN.' },
  (context) =>
    visitCapturedReferences(context, ({ identifier, resolved: variable }) => {
      const isScheduled =
        JS_THREAD_SCHEDULERS.includes(getCalleeName(identifier.parent)) &&
        identifier.parent.arguments.includes(identifier);
      if (!isScheduled && isJsThreadFunction(variable, context)) {
        reportIdentifier(context, identifier, 'jsThreadCall');
      }
    }),
);

const taskIsWorklet = createRule(
  { jsThreadTask: 'The task given to runTask must be a worklet.' },
  (context) => ({
    'CallExpression[callee.property.name="runTask"][arguments.length>0]'(call) {
      const [task] = call.arguments;
      const reference = context.sourceCode
        .getScope(call)
        .references.find(({ identifier }) => identifier === task);
      const isInvalid = isFunction(task)
        ? !isWorklet(task, context.sourceCode)
        : isJsThreadFunction(reference?.resolved, context);
      if (isInvalid) context.report({ node: task, messageId: 'jsThreadTask' });
    },
  }),
);

module.exports = {
  rules: {
    'call-only-worklets': callOnlyWorklets,
    'require-file-directive': requireFileDirective,
    'stateless-file': statelessFile,
    'task-is-worklet': taskIsWorklet,
    'valid-closure': validClosure,
  },
};
