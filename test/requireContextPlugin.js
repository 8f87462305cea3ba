const path = require('node:path');

/** A Babel plugin that gives Jest the `require.context` which Metro gives the app. */
module.exports = function createRequireContextPlugin({ template, types }) {
  const buildContext = template.expression(
    `require('expo-router/internal/testing').requireContext(DIRECTORY)`,
  );
  return {
    visitor: {
      CallExpression(call, { filename }) {
        if (filename.includes('node_modules')) return;
        if (!call.get('callee').matchesPattern('require.context')) return;
        const directory = path.resolve(path.dirname(filename), call.node.arguments[0].value);
        call.replaceWith(buildContext({ DIRECTORY: types.stringLiteral(directory) }));
      },
    },
  };
};
