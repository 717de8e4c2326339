const ES_TOOLKIT_CATEGORIES = [
  'promise',
  'array',
  'function',
  'math',
  'object',
  'predicate',
  'string',
  'util',
];

function getEsToolkitPath(name) {
  const category = ES_TOOLKIT_CATEGORIES.find((entry) => name in require(`es-toolkit/${entry}`));
  if (!category) throw new Error(`ES_TOOLKIT_CATEGORIES has no category with name="${name}"`);
  return `es-toolkit/${category}/${name}`;
}

// Neither Metro nor Jest drops unused exports, and each of these indexes loads hundreds of modules.
const SUBPATH_IMPORTS = {
  'date-fns': { transform: (name) => `date-fns/${name}`, skipDefaultConversion: true },
  'es-toolkit': { transform: getEsToolkitPath, skipDefaultConversion: true },
};

module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [['transform-imports', SUBPATH_IMPORTS]],
  };
};
