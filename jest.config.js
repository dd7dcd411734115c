module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/cpd-rules', '<rootDir>/js'],
};
