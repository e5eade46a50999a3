module.exports = {
  dependencies: {
    // Its unimodule.json makes Expo's autolinking skip the Android package unless it is listed here.
    'onnxruntime-react-native': {
      platforms: {
        android: {
          sourceDir: './android',
          packageImportPath: 'import ai.onnxruntime.reactnative.OnnxruntimePackage;',
          packageInstance: 'new OnnxruntimePackage()',
        },
      },
    },
  },
};
