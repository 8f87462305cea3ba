module.exports = function createBabelConfig(api) {
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: api.env('test') ? [require.resolve('./test/requireContextPlugin')] : [],
  };
};
