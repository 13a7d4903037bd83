import { exportApp } from './exportApp';

// React Native ships no Hermes compiler for Linux on Arm.
const lacksCompiler = process.platform === 'linux' && process.arch === 'arm64';

exportApp(['ios', 'android'], 'dist/native', lacksCompiler ? ['--no-bytecode'] : []);
