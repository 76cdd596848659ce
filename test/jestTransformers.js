/** Compiles as Metro does for a phone with Hermes. */
function createBabelTransformer(platform) {
  return ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
}

function createSwcTransformer(parser) {
  // React Native declares inherited fields again for their types, which must not reset them.
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return ['@swc/jest', { jsc: { parser, transform } }];
}

/** SWC is many times faster than Babel, but has none of Expo's plugins. */
const SWC_TRANSFORMERS = {
  '\\.m?js$': createSwcTransformer({
    syntax: 'flow',
    all: true,
    components: true,
    enums: true,
    jsx: true,
  }),
  '\\.tsx?$': createSwcTransformer({ syntax: 'typescript' }),
};

module.exports = { createBabelTransformer, SWC_TRANSFORMERS };
