/* eslint-disable @typescript-eslint/no-require-imports -- Each module throws on the other platform. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browserEntry');
else require('./phoneEntry');
